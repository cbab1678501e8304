import type { LoggerRecord } from '@/src/domain/readings';
import { appendRecords } from '@/src/features/sessions/services/chunks';
import type { PlatformServices } from '@/src/services/platform/platformServices';

/** Stores pages in order while the next ones arrive. Pages that queue up share one chunk. */
export class RecordWriter {
  private pendingRecords: LoggerRecord[] = [];
  private lastRecordIndex = 0;
  private lastWrite = Promise.resolve();
  private hasFailed = false;

  constructor(
    private readonly services: PlatformServices,
    private readonly sessionId: string,
    private readonly onError: (error: unknown) => void,
  ) {}

  enqueueRecords(records: LoggerRecord[], lastRecordIndex: number): void {
    this.pendingRecords.push(...records);
    this.lastRecordIndex = lastRecordIndex;
    this.lastWrite = this.lastWrite.then(() => this.writePendingRecords());
  }

  /** Never rejects: a failed write goes to `onError`. */
  waitUntilIdle(): Promise<void> {
    return this.lastWrite;
  }

  private async writePendingRecords(): Promise<void> {
    const { pendingRecords, lastRecordIndex } = this;
    // Records after a failed write would be stored at the wrong `seq`.
    if (this.hasFailed || pendingRecords.length === 0) {
      return;
    }
    this.pendingRecords = [];
    try {
      await appendRecords(this.services, this.sessionId, pendingRecords, { lastRecordIndex });
    } catch (error) {
      this.hasFailed = true;
      this.onError(error);
    }
  }
}
