import type { FakeHttp } from './FakeHttp';

type UploadHandler = (request: Request) => Response | Promise<Response>;

export const FAKE_REMOTE_URL = '/uploads/stored';

export const acceptUpload: UploadHandler = () => Response.json({ remoteUrl: FAKE_REMOTE_URL });

export const dropConnection: UploadHandler = () => Promise.reject(new Error('ECONNRESET'));

/** Answers nothing until the client aborts. */
export const stallUpload: UploadHandler = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

export function respondWithError(status: number, detail = 'Refused.'): UploadHandler {
  return () => Response.json({ code: 'fault', detail }, { status });
}

/** Answers `POST /uploads` through `handleUpload`, and every other request with 503. */
export class FakeUploadServer {
  handleUpload = acceptUpload;
  readonly uploads: Request[] = [];
  /** The path of every request, in order. */
  readonly paths: string[] = [];

  constructor(http: FakeHttp) {
    http.handleRequest = async (request) => {
      const { pathname } = new URL(request.url);
      this.paths.push(pathname);
      if (request.method !== 'POST' || pathname !== '/uploads') {
        return respondWithError(503)(request);
      }
      this.uploads.push(request);
      return this.handleUpload(request);
    };
  }
}
