import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
} from '@nestjs/common';
import type { Response } from 'express';
import type { ApiErrorCode } from '#rules/errors';
import { Log } from '../config/log';
import { isStorageFailure } from '../database/errors';
import { ApiError, invalidInput } from './api-error';
import { REQUEST_ID } from './request-log';

const CODE_BY_STATUS: Record<number, ApiErrorCode> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  413: 'too_large',
};

/** Nest and Express's parsers raise errors of their own, with a status. */
function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isStorageFailure(error)) return new ApiError('unavailable');
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : ((error as { status?: number }).status ?? 500);
  if (status >= 500) return new ApiError('internal');
  const code = CODE_BY_STATUS[status];
  return code ? new ApiError(code) : invalidInput({ body: 'invalid' });
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } = toApiError(error);
    if (status >= 500)
      this.log.lines.error(
        { requestId: response.get(REQUEST_ID), err: error },
        code,
      );

    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (typeof details.retryAfterSeconds === 'number')
      response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ code, message, ...details });
  }
}
