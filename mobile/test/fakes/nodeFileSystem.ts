/** The part of expo-file-system that the device services use, on a temporary directory. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const Paths = { document: fs.mkdtempSync(path.join(os.tmpdir(), 'dimgo-')) };
export const FileMode = { ReadOnly: 'r' };

class Entry {
  readonly uri: string;
  readonly name: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = path.join(...parts.map((part) => (typeof part === 'string' ? part : part.uri)));
    this.name = path.basename(this.uri);
  }
}

export class Directory extends Entry {
  create({ idempotent = false }) {
    fs.mkdirSync(this.uri, { recursive: idempotent });
  }

  list() {
    return fs.readdirSync(this.uri).map((name) => new File(this, name));
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  async bytes() {
    return fs.readFileSync(this.uri);
  }

  rename(newName: string) {
    fs.renameSync(this.uri, path.join(path.dirname(this.uri), newName));
  }

  delete() {
    fs.rmSync(this.uri);
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.uri, mode);
    return {
      offset: 0,
      readBytes(length: number) {
        const buffer = Buffer.alloc(length);
        return buffer.subarray(0, fs.readSync(descriptor, buffer, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}
