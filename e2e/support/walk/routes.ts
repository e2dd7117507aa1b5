import { readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Each screen's file, those with the fewest parameters first, as the router tries them. */
export const ROUTE_FILES = readdirSync(
  join(__dirname, '../../../frontend/src/app'),
  { recursive: true, encoding: 'utf8' },
)
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .sort((one, other) => one.split('[').length - other.split('[').length);

function patternOf(file: string) {
  const path = file
    .replace(/\(.*?\)\/|(^|\/)index\.tsx$|\.tsx$/g, '')
    .replace(/\[.*?\]/g, '[^/]+');
  return new RegExp(`^/${path}(\\?.*)?$`);
}

export const routeFileOf = (path: string) =>
  ROUTE_FILES.find((file) => patternOf(file).test(path)) ?? '+not-found.tsx';
