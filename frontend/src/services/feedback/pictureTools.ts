import * as pictures from './pictures';

export function loadPictureTools(): Promise<typeof pictures> {
  return Promise.resolve(pictures);
}
