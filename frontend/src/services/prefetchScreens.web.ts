import { ctx } from 'expo-router/_ctx';

// The package leaves this untyped: it is Metro's index of the route files.
const routes = ctx as { keys: () => string[]; (file: string): unknown };

/**
 * Each screen is a file of its own on the web. Fetching them ahead lets one
 * open for the first time with no connection. The back office needs one anyway.
 */
export function prefetchScreens(): void {
  for (const file of routes.keys())
    if (!file.startsWith('./office/'))
      Promise.resolve(routes(file)).catch(() => undefined);
}
