import { createStore } from 'zustand/vanilla';

import type { LabelKind, LabelPair } from '@/src/domain/labelPair';
import { defineRuntimeState } from '@/src/services/runtimeState';

export interface ScanRequest {
  /** Scanned in this order, without closing the camera in between. */
  kinds: LabelKind[];
  /** What was entered before, so that the scanner can tell a wrong label. */
  labels: Partial<LabelPair>;
  /** Called once for each kind, with `labels` and everything scanned since. */
  onScan: (labels: Partial<LabelPair>, kind: LabelKind) => void;
}

/** Route parameters cannot carry a callback, so the calling screen leaves its request here. */
export const getScanRequestStore = defineRuntimeState(() =>
  createStore<{ request: ScanRequest | null }>(() => ({ request: null })),
);
