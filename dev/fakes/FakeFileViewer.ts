import type { FileViewer } from '@/src/services/platform/fileViewer';

export class FakeFileViewer implements FileViewer {
  readonly openedPaths: string[] = [];
  readonly sharedPaths: string[] = [];

  async open(path: string): Promise<void> {
    this.openedPaths.push(path);
  }

  async share(path: string): Promise<void> {
    this.sharedPaths.push(path);
  }
}
