import { Injectable } from '@nestjs/common';
import pino from 'pino';
import { Settings } from './settings';

/** Prisma quotes a call's arguments above the last line of its message. */
function withoutArguments({
  name,
  code,
  message,
  stack = '',
}: Error & { code?: string }): object {
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return {
    name,
    code,
    message: String(message).trim().split('\n').at(-1),
    frames,
  };
}

/** JSON lines on standard output. Never give it a header, a query or a body. */
@Injectable()
export class Log {
  readonly lines: pino.Logger;

  constructor(settings: Settings) {
    this.lines = pino(
      {
        level: settings.logLevel,
        base: null,
        serializers: { err: withoutArguments },
        timestamp: pino.stdTimeFunctions.isoTime,
      },
      process.stdout,
    );
  }
}
