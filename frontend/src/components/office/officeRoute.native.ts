import type { ComponentType } from 'react';

/** The root layout closes these routes on a phone. */
export function officeRoute(): ComponentType {
  return () => null;
}
