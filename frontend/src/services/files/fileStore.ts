import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '../ids';

// Only names are stored: iOS moves the documents folder when the app updates.
const folder = (): Directory => new Directory(Paths.document, 'outbox');
const fileNamed = (name: string): File => new File(folder(), name);

/** Moves a picture out of the cache, which the system may clear. Returns its name. */
export async function keepFile(uri: string): Promise<string> {
  const picture = new File(uri);
  const name = newId() + picture.extension;
  folder().create({ idempotent: true });
  await picture.move(fileNamed(name));
  return name;
}

/** The file as a form part, or null if it is gone. */
export function openFile(name: string): Promise<Blob | null> {
  const file = fileNamed(name);
  return Promise.resolve(file.exists ? file : null);
}

export function previewUri(name: string): Promise<string | null> {
  const file = fileNamed(name);
  return Promise.resolve(file.exists ? file.uri : null);
}

export function deleteFile(name: string): Promise<void> {
  const file = fileNamed(name);
  return Promise.resolve(file.exists ? file.delete() : undefined);
}
