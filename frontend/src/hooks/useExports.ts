import type { Selection } from '@/types/analytics';
import { useDownload } from './useDownload';
import { useLanguage } from './useLanguage';

const FILES = {
  pdf: 'report.pdf',
  xlsx: 'ledger.xlsx',
  csv: 'ledger.csv',
} as const;
export type ExportKind = keyof typeof FILES;

export interface Exports {
  start: (kind: ExportKind) => void;
  isBusy: (kind: ExportKind) => boolean;
  error: Error | null;
}

const pathOf = (kind: ExportKind): string => `/analytics/${FILES[kind]}`;

/** The report and the ledger of what is on screen, in the screen's language. */
export function useExports(selection: Selection): Exports {
  const language = useLanguage();
  const { start, busyPath, error } = useDownload();
  return {
    start: (kind) =>
      start({
        path: pathOf(kind),
        params: { ...selection, language },
        fileName: `fodder-${FILES[kind].replace('.', `-${selection.from}-to-${selection.to}.`)}`,
      }),
    isBusy: (kind) => busyPath === pathOf(kind),
    error,
  };
}
