import { type ComponentType, createElement, lazy } from 'react';
import type * as routes from './routes';

/**
 * expo-router bundles every route file for every platform, `.web` ones too. So
 * a back-office route holds only a name, and this module's native twin leaves
 * the code out. On the web it is one file, which only admins download.
 */
export function officeRoute(name: keyof typeof routes): ComponentType {
  const Page = lazy(async () => ({
    default: (await import('./routes'))[name],
  }));
  // The router makes each route lazy too, and React refuses one directly inside another.
  return () => createElement(Page);
}
