import { Injectable } from '@nestjs/common';
import pino from 'pino';
import { Settings } from './settings';

/** JSON lines on standard output. Never give it a header, a query or a body. */
@Injectable()
export class Log {
  readonly lines: pino.Logger;

  constructor(settings: Settings) {
    this.lines = pino(
      {
        level: settings.logLevel,
        base: null,
        timestamp: pino.stdTimeFunctions.isoTime,
      },
      process.stdout,
    );
  }
}
