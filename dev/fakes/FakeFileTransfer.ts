import type { FileStore } from '@/src/services/platform/fileStore';
import type {
  DownloadRequest,
  FileTransfer,
  UploadRequest,
  UploadResponse,
} from '@/src/services/platform/fileTransfer';
import type { Http } from '@/src/services/platform/http';

interface BackgroundUpload {
  request: UploadRequest;
  start: () => void;
}

/** Sends files from memory through `http`. */
export class FakeFileTransfer implements FileTransfer {
  /** What an iOS background session holds until it has a network. */
  readonly backgroundUploads = new Set<BackgroundUpload>();
  /** The most recent upload. Call its `onProgress` to simulate a slow link. */
  lastUpload: UploadRequest | null = null;

  constructor(
    private readonly files: FileStore,
    private readonly http: Http,
  ) {}

  async upload(request: UploadRequest): Promise<UploadResponse> {
    this.lastUpload = request;
    if (request.sessionType === 'background') {
      await this.waitInBackgroundSession(request);
    }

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

  async download({ url, path, headers, signal }: DownloadRequest): Promise<void> {
    const response = await this.http.fetch(new Request(url, { headers, signal }));
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    await this.files.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  }

  /** Does what iOS does when a network returns. */
  startBackgroundUploads(): void {
    this.backgroundUploads.forEach(({ start }) => start());
    this.backgroundUploads.clear();
  }

  private waitInBackgroundSession(request: UploadRequest): Promise<void> {
    return new Promise((resolve, reject) => {
      const upload = { request, start: resolve };
      this.backgroundUploads.add(upload);
      request.signal.addEventListener('abort', () => {
        this.backgroundUploads.delete(upload);
        reject(new Error(`The background upload of ${request.path} was aborted`));
      });
    });
  }
}
