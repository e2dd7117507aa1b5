import { type ComponentType, lazy } from 'react';
import type * as routes from './routes';

/**
 * expo-router bundles every route file for every platform, `.web` ones too. So
 * a back-office route holds only a name, and this module's native twin leaves
 * the code out. On the web it is one file, which only admins download.
 */
export function officeRoute(name: keyof typeof routes): ComponentType {
  return lazy(async () => ({ default: (await import('./routes'))[name] }));
}
