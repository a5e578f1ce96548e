import { phoneFiles } from '../files';

export const Paths = { cache: 'file:///cache' };

export class File {
  readonly uri: string;

  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }

  create() {
    this.write('');
  }

  write(content: string | Uint8Array) {
    phoneFiles.contents.set(this.uri, Uint8Array.from(Buffer.from(content)));
  }

  async bytes() {
    const content = phoneFiles.contents.get(this.uri);
    if (!content) throw new Error(`No file at ${this.uri}`);
    return content;
  }

  delete() {
    phoneFiles.contents.delete(this.uri);
  }
}
