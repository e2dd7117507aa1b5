import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { api, type Params } from './api/client';

/** Fetches a file from the server and opens the phone's share sheet with it. */
export async function shareDownload(
  path: string,
  params: Params,
  fileName: string,
): Promise<void> {
  const bytes = await api.download(path, params);
  const file = new File(Paths.cache, fileName);
  file.write(new Uint8Array(bytes));
  // Both systems take the file's type from its name.
  await shareAsync(file.uri, { dialogTitle: fileName });
}
