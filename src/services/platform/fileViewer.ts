/** Paths are relative to the file store. */
export interface FileViewer {
  open(path: string, mimeType: string): Promise<void>;
  share(path: string, mimeType: string): Promise<void>;
}
