import type { analytics as en } from '../en/analytics';

export const analytics: typeof en = {};
