import type { directory as en } from '../../en/office/directory';

export const directory: typeof en = {};
