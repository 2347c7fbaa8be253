import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { idSchema } from '../../../src/api/common/common.types';
import { parseInput } from './errors';

const idParamsSchema = z.object({ id: idSchema });

export function parseIdParam(request: FastifyRequest): string {
  return parseInput(idParamsSchema, request.params).id;
}
