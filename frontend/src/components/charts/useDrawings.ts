import * as drawings from './drawings';

/** Undefined only on the web, until the chart library has loaded. */
export function useDrawings(): typeof drawings | undefined {
  return drawings;
}
