import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** The part of expo-file-system that extraction and upload use, over the directory `containerPath`. */
export function createNodeFileSystem(containerPath) {
  class Entry {
    constructor(base, ...segments) {
      this.path = path.join(fileURLToPath(base.uri ?? base), ...segments);
    }
    get uri() {
      return pathToFileURL(this.path).href;
    }
    get exists() {
      return fs.existsSync(this.path);
    }
    get parentDirectory() {
      return new Directory(this, '..');
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class Directory extends Entry {
    create() {
      fs.mkdirSync(this.path, { recursive: true });
    }
  }

  class File extends Entry {
    get size() {
      return fs.statSync(this.path).size;
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(this.path));
    }
    async write(bytes) {
      fs.writeFileSync(this.path, bytes);
    }
    async move(target) {
      fs.renameSync(this.path, target.path);
    }
    async digest() {
      return createHash('sha256').update(fs.readFileSync(this.path)).digest('hex');
    }
    async upload(url, { fieldName, mimeType, parameters, headers, signal }) {
      const body = new FormData();
      Object.entries(parameters).forEach(([name, value]) => body.append(name, value));
      const content = await fs.openAsBlob(this.path, { type: mimeType });
      body.append(fieldName, content, path.basename(this.path));
      const response = await fetch(url, { method: 'POST', body, headers, signal });
      return { status: response.status, body: await response.text() };
    }
  }

  const document = new Directory(pathToFileURL(containerPath).href, 'Documents');
  document.create();
  return { Directory, File, Paths: { document, availableDiskSpace: 8e9 }, UploadType: {} };
}
