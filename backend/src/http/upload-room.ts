import { finished } from 'node:stream';
import type { NestInterceptor } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiError } from './api-error';

const FORM_OVERHEAD_BYTES = 64 * 1024;
const ROOM_BYTES = 192 * 1024 * 1024;

let bytesInFlight = 0;

/**
 * Uploads are held in memory, so they share a fixed room. It is counted in
 * bytes, because hundreds of small photos may be arriving slowly at once.
 */
export function uploadRoom(maxFileBytes: number): NestInterceptor {
  return {
    intercept(context, next) {
      const http = context.switchToHttp();
      const bytes = Number(
        http.getRequest<Request>().get('Content-Length') ?? maxFileBytes,
      );
      if (bytes > maxFileBytes + FORM_OVERHEAD_BYTES)
        throw new ApiError('too_large');
      if (bytesInFlight + bytes > ROOM_BYTES)
        throw new ApiError('too_often', { retryAfterSeconds: 5 });

      bytesInFlight += bytes;
      finished(http.getResponse<Response>(), () => (bytesInFlight -= bytes));
      return next.handle();
    },
  };
}
