import { File } from 'expo-file-system';

/** A camera's picture is megabytes, which a cheap phone cannot spare until the system tidies up. */
export function discardPicture(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
