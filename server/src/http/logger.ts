import type { FastifyError, FastifyServerOptions } from 'fastify';

/**
 * Logs route patterns instead of URLs, and stack frames instead of error messages, because URLs and
 * the messages of PostgreSQL and SMTP servers can hold addresses, codes and names.
 */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: (error: FastifyError) => ({
        type: error.name,
        code: error.code,
        message: '[redacted]',
        stack: (error.stack?.match(/^ +at .*$/gm) ?? []).join('\n'),
      }),
    },
  };
}
