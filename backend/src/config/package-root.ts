import { resolve, sep } from 'node:path';

const sourceRoot = resolve(__dirname, '../../..');

/** The folder of package.json, whether this runs from source or from dist/. */
export const PACKAGE_ROOT = sourceRoot.endsWith(`${sep}dist`)
  ? resolve(sourceRoot, '..')
  : sourceRoot;
