import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { idSchema } from '../../../src/api/common/common.types';
import type { PhotoUpload } from '../../../src/api/photos/photos.types';
import { requireOwnerOrStaff } from '../auth/access';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { enforceRateLimit } from '../http/rateLimits';
import { addPhoto, readPhoto } from './photos';
import { readUpload } from './readUpload';

const photoParamsSchema = z.object({ key: idSchema });

export function registerPhotoRoutes(app: FastifyInstance, context: ServerContext): void {
  app.post('/photos', async (request, reply) => {
    const caller = await requireOwnerOrStaff(context, request);
    await enforceRateLimit(context, 'uploadsPerUser', caller.userId);
    const { fields, image } = await readUpload(request);
    const upload: PhotoUpload = { remoteKey: await addPhoto(context, caller, fields, image) };
    return reply.code(201).send(upload);
  });

  app.get('/photos/:key', async (request, reply) => {
    const caller = await requireOwnerOrStaff(context, request);
    const { key } = parseInput(photoParamsSchema, request.params);
    const { bytes, contentType } = await readPhoto(context, caller, key);
    return reply.type(contentType).header('x-content-type-options', 'nosniff').send(bytes);
  });
}
