import type * as pictures from './pictures';

/** A file of their own, so that the first screen does not wait for them. */
export function loadPictureTools(): Promise<typeof pictures> {
  return import('./pictures');
}
