import type { shell as en } from '../../en/office/shell';

export const shell: typeof en = {};
