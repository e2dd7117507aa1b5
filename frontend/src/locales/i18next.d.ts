import 'i18next';
import type { en } from './en';
import type { enOffice } from './en/office';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'app';
    resources: { app: typeof en; office: typeof enOffice };
  }
}
