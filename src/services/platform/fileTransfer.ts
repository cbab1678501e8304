export interface UploadRequest {
  url: string;
  /** Relative to the file store. */
  path: string;
  mimeType: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (sentBytes: number, totalBytes: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface FileTransfer {
  /** Streams a multipart request from disk. Resolves for every HTTP status. */
  upload(request: UploadRequest): Promise<UploadResponse>;
}
