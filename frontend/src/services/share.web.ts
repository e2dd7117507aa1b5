import { api, type Params } from './api/client';

/** The browser reads the file after the click has returned. */
const KEEP_URL_MS = 60_000;

/** Fetches a file from the server and saves it as a download. */
export async function shareDownload(
  path: string,
  params: Params,
  fileName: string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([await api.download(path, params)]));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
