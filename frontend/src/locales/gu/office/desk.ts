import type { desk as en } from '../../en/office/desk';

export const desk: typeof en = {};
