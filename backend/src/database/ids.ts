import { randomBytes } from 'node:crypto';
import { monotonicFactory } from 'ulid';

/** Ids sort by the time at which they were made. */
export const newId: () => string = monotonicFactory(
  () => randomBytes(1).readUInt8() / 256,
);
