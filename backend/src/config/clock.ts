import { Injectable } from '@nestjs/common';
import { type Day, dayOf } from '#rules/days';

/** The server's one source of time. SQL is never asked. */
@Injectable()
export class Clock {
  now(): Date {
    return new Date();
  }

  today(): Day {
    return dayOf(this.now());
  }

  /** Negative for the past. */
  after(milliseconds: number): Date {
    return new Date(this.now().getTime() + milliseconds);
  }
}
