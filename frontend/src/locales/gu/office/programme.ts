import type { programme as en } from '../../en/office/programme';

export const programme: typeof en = {};
