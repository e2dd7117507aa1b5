import type { proof as en } from '../en/proof';

export const proof: typeof en = {};
