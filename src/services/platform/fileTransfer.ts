export interface UploadRequest {
  url: string;
  /** Relative to the file store. Its last segment is sent as the file name. */
  path: string;
  mimeType: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  /** Only iOS has background sessions, which wait for a network and outlive a suspended app. */
  sessionType: 'foreground' | 'background';
  signal: AbortSignal;
  onProgress?: (sentBytes: number, totalBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadRequest {
  url: string;
  /** Relative to the file store. An existing file is replaced. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: () => void;
}

export interface FileTransfer {
  /** Streams a multipart request from disk. Resolves for every HTTP status. */
  upload(request: UploadRequest): Promise<UploadResponse>;
  /** Streams a response to disk. Rejects unless the status is 2xx. */
  download(request: DownloadRequest): Promise<void>;
}
