import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Caller } from '../access/caller';
import type { Log } from '../config/log';

export const REQUEST_ID = 'X-Request-Id';

/** Gives each response an id, and logs a line that carries the same. */
export function requestLog({ lines }: Log): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const { method, path } = request;
    const startedAt = performance.now();
    response.setHeader(REQUEST_ID, requestId);
    response.once('finish', () => {
      const status = response.statusCode;
      const userId = (request.user as Caller | undefined)?.id;
      const ms = Math.round(performance.now() - startedAt);
      lines[status >= 400 ? 'warn' : 'info']({
        requestId,
        method,
        path,
        status,
        ms,
        userId,
      });
    });
    next();
  };
}
