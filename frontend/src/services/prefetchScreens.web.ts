// On the web each screen is a file of its own.
import { ctx } from 'expo-router/_ctx';

// The package leaves this untyped: it is Metro's index of the route files.
const routes = ctx as { keys: () => string[]; (file: string): unknown };

/** The back office is left out: it works only with a connection anyway. */
async function prefetch(pattern: RegExp): Promise<void> {
  const files = routes
    .keys()
    .filter((file) => pattern.test(file) && !file.startsWith('./office/'));
  await Promise.allSettled(files.map((file) => routes(file)));
}

/** Left to the router, the nested layouts and the first screen would load one after another. */
export function prefetchShell(): Promise<void> {
  return prefetch(
    /_layout|^\.\/(index|language|sign-in)\.|\/(shed|supervisor|vendor)\/index\./,
  );
}

/** Lets a screen open for the first time with no connection. */
export function prefetchScreens(): Promise<void> {
  return prefetch(/./);
}
