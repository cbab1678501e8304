import type { FileStore } from '@/src/services/platform/fileStore';
import type {
  FileTransfer,
  UploadRequest,
  UploadResponse,
} from '@/src/services/platform/fileTransfer';
import type { Http } from '@/src/services/platform/http';

/** Sends files from memory through `http`. */
export class FakeFileTransfer implements FileTransfer {
  constructor(
    private readonly files: FileStore,
    private readonly http: Http,
  ) {}

  async upload(request: UploadRequest): Promise<UploadResponse> {
    const { url, path, mimeType, fields, headers, signal } = request;
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    const bytes = new Uint8Array(await this.files.readBytes(path));
    body.append('file', new Blob([bytes], { type: mimeType }), path.split('/').at(-1));

    const response = await this.http.fetch(
      new Request(url, { method: 'POST', body, headers, signal }),
    );
    return { status: response.status, body: await response.text() };
  }
}
