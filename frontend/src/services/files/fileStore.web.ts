import { createStore, del, get, set } from 'idb-keyval';
import { newId } from '../ids';

const files = createStore('fodder', 'outbox-files');
const previews = new Map<string, string>();

export async function keepFile(uri: string): Promise<string> {
  const name = newId();
  const response = await fetch(uri);
  await set(name, await response.blob(), files);
  return name;
}

export async function openFile(name: string): Promise<Blob | null> {
  return (await get<Blob>(name, files)) ?? null;
}

export async function previewUri(name: string): Promise<string | null> {
  const file = await openFile(name);
  if (file && !previews.has(name))
    previews.set(name, URL.createObjectURL(file));
  return previews.get(name) ?? null;
}

export function deleteFile(name: string): Promise<void> {
  URL.revokeObjectURL(previews.get(name) ?? '');
  previews.delete(name);
  return del(name, files);
}
