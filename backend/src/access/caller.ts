import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import type { Language, Role } from '#rules/enums';
import { invalidInput } from '../http/api-error';
import { refuseUnsafeBody } from '../http/input.pipe';

/** A POST that came with an Idempotency-Key. */
export interface KeyedCall {
  key: string;
  path: string;
  body: unknown;
  file?: Buffer;
}

export interface Caller {
  id: string;
  sessionId: string;
  role: Role;
  language: Language;
  shedId: string | null;
  readOnly: boolean;
  keyedCall?: KeyedCall;
}

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext): Caller => {
    const request = context.switchToHttp().getRequest<Request>();
    const caller = request.user as Caller;
    const key =
      request.method === 'POST' ? request.get('Idempotency-Key') : undefined;
    if (key === undefined) return caller;
    if (!/^[ -~]{1,128}$/.test(key))
      throw invalidInput({ 'Idempotency-Key': 'invalid' });
    // The body is fingerprinted also on a route that takes none, where no pipe sees it.
    refuseUnsafeBody(request.body);
    return {
      ...caller,
      keyedCall: {
        key,
        path: request.originalUrl,
        body: request.body,
        file: request.file?.buffer,
      },
    };
  },
);
