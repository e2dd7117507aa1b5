import { posix } from 'node:path';
import { phone } from '../phone';

class Place {
  uri: string;
  constructor(...parts: (string | Place)[]) {
    this.uri = parts
      .map((part) => (typeof part === 'string' ? part : part.uri))
      .join('/');
  }
}

export class Directory extends Place {
  create({ idempotent = false } = {}) {
    if (phone.folders.has(this.uri) && !idempotent)
      throw new Error('The directory already exists');
    phone.folders.add(this.uri);
  }
}

export class File extends Place {
  type = 'image/jpeg';
  get name() {
    return posix.basename(this.uri);
  }
  get extension() {
    return posix.extname(this.uri);
  }
  get exists() {
    return phone.files.has(this.uri);
  }
  private read() {
    const content = phone.files.get(this.uri);
    if (content === undefined) throw new Error('The file does not exist');
    return content;
  }
  async bytes() {
    return new TextEncoder().encode(this.read());
  }
  async move(destination: File) {
    if (!phone.folders.has(posix.dirname(destination.uri)))
      throw new Error('The destination does not exist');
    phone.files.set(destination.uri, this.read());
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    this.read();
    phone.files.delete(this.uri);
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
