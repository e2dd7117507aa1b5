import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import {
  type DirectoryKind,
  IMPORT_LIMITS,
  type ImportRowError,
} from '#rules/directory';
import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import { newId } from '@/services/ids';
import type { Schema } from '@/types/api';
import { useApiAction } from '../useApiAction';
import { useDownload } from '../useDownload';

export type ImportCounts = Schema<'ImportResultDto'>;

interface Sheet {
  /** Tells one choice of a file from the next. */
  id: string;
  file: File;
}

export interface Import {
  fileName: string | undefined;
  /** Of the preview, until `isSaved`. */
  counts: ImportCounts | undefined;
  isSaved: boolean;
  isBusy: boolean;
  rowErrors: ImportRowError[];
  /** A failure that is not the sheet's. */
  error: unknown;
  chooseFile: () => Promise<void>;
  save: () => Promise<void>;
  downloadTemplate: () => void;
}

function rowErrorsOf(error: ApiError | null): ImportRowError[] {
  if (error?.code === 'too_large')
    return [{ row: 1, column: null, problem: 'too_big' }];
  return (
    (error?.body as { errors?: ImportRowError[] } | undefined)?.errors ?? []
  );
}

/** Choosing a file previews it; nothing is stored before `save`. */
export function useImport(kind: DirectoryKind): Import {
  const path = `/admin/imports/${kind}`;
  const [sheet, setSheet] = useState<Sheet>();
  const [result, setResult] = useState<{
    counts: ImportCounts;
    isSaved: boolean;
  }>();
  const template = useDownload();
  const upload = useApiAction(
    ({ file, dryRun }: Sheet & { dryRun: boolean }, options) => {
      if (file.size > IMPORT_LIMITS.megabytes * 2 ** 20)
        throw new ApiError({ code: 'too_large', status: 413 });
      return api.upload<ImportCounts>(
        `${path}?dryRun=${dryRun}`,
        file,
        {},
        options,
      );
    },
  );

  async function send(chosen: Sheet, dryRun: boolean): Promise<void> {
    const answer = await upload.run({ ...chosen, dryRun });
    if (answer.ok) setResult({ counts: answer.data, isSaved: !dryRun });
  }

  async function chooseFile(): Promise<void> {
    const { assets } = await getDocumentAsync({
      type: ['.xlsx', '.csv', '.tsv', '.txt'],
      base64: false,
    });
    const file = assets?.[0]?.file;
    if (!file) return;
    const chosen = { id: newId(), file };
    setSheet(chosen);
    setResult(undefined);
    await send(chosen, true);
  }

  const rowErrors = rowErrorsOf(upload.error);
  return {
    fileName: sheet?.file.name,
    counts: rowErrors.length > 0 ? undefined : result?.counts,
    isSaved: result?.isSaved ?? false,
    isBusy: upload.isRunning,
    rowErrors,
    error: rowErrors.length > 0 ? null : (upload.error ?? template.error),
    chooseFile,
    save: async () => sheet && send(sheet, false),
    downloadTemplate: () =>
      template.start({
        path: `${path}/template.xlsx`,
        fileName: `${kind}.xlsx`,
      }),
  };
}
