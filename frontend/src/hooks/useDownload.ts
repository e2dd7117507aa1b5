import { useMutation } from '@tanstack/react-query';
import type { Params } from '@/services/api/client';
import { queryClient } from '@/services/cache/queries';
import { shareDownload } from '@/services/share';

interface ServerFile {
  path: string;
  params?: Params;
  fileName: string;
}

export interface Download {
  start: (file: ServerFile) => void;
  /** The path of the file that is on its way. */
  busyPath: string | undefined;
  error: Error | null;
}

/** A file from the server: shared on a phone, saved in a browser. */
export function useDownload(): Download {
  const { mutate, isPending, variables, error } = useMutation(
    {
      mutationFn: ({ path, params = {}, fileName }: ServerFile) =>
        shareDownload(path, params, fileName),
      networkMode: 'always',
    },
    queryClient,
  );
  return {
    start: mutate,
    busyPath: isPending ? variables.path : undefined,
    error,
  };
}
