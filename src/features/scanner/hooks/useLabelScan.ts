import { useRef, useState } from 'react';

import { type AppError, toAppError } from '@/src/domain/errors';
import { addLabel, getLabelValue, type LabelKind, type LabelPair } from '@/src/domain/labelPair';
import { useServices } from '@/src/shared/hooks/useServices';
import { goBack } from '@/src/shared/navigation/goBack';

import type { ScanRequest } from '../services/scanRequest';

/** The camera reports a barcode for as long as it is in view, also while the phone moves on. */
const REPEAT_DELAY_MS = 3000;

interface LabelScan {
  /** The label that the scanner is waiting for. */
  kind: LabelKind;
  /** The label that was accepted before `kind`, as a shipment ID or MAC. */
  acceptedValue: string | null;
  error: AppError | null;
  handleScan: (text: string) => void;
}

/** Accepts one valid barcode for each kind in `request`, then closes the scanner. */
export function useLabelScan({ kinds, labels, onScan }: ScanRequest): LabelScan {
  const { clock, device } = useServices();
  // Several frames can arrive before the next render, so the position is kept in a ref too.
  const scanRef = useRef({ index: 0, labels, handledAtMsByText: new Map<string, number>() });
  const [view, setView] = useState<Omit<LabelScan, 'handleScan'>>({
    kind: kinds[0] ?? 'shipment',
    acceptedValue: null,
    error: null,
  });

  function handleScan(text: string): void {
    const scan = scanRef.current;
    const kind = kinds[scan.index];
    const elapsedMs = clock.getTimeMs() - (scan.handledAtMsByText.get(text) ?? -Infinity);
    if (kind === undefined || elapsedMs < REPEAT_DELAY_MS) {
      return;
    }
    try {
      acceptLabel(addLabel(scan.labels, kind, text), kind);
    } catch (error) {
      device.playHaptic('error');
      setView((current) => ({ ...current, error: toAppError(error) }));
    }
    scan.handledAtMsByText.set(text, clock.getTimeMs());
  }

  function acceptLabel(nextLabels: Partial<LabelPair>, kind: LabelKind): void {
    const scan = scanRef.current;
    scan.index += 1;
    scan.labels = nextLabels;
    // A barcode that was wrong for this kind may be right for the next.
    scan.handledAtMsByText.clear();
    device.playHaptic('success');
    onScan(nextLabels, kind);

    const nextKind = kinds[scan.index];
    if (nextKind === undefined) {
      goBack();
    } else {
      setView({ kind: nextKind, acceptedValue: getLabelValue(nextLabels, kind), error: null });
    }
  }

  return { ...view, handleScan };
}
