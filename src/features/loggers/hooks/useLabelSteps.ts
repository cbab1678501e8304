import { router } from 'expo-router';
import { useState } from 'react';

import { type AppError, toAppError } from '@/src/domain/errors';
import { addLabel, getLabelValue, type LabelKind, type LabelPair } from '@/src/domain/labelPair';
import { getScanRequestStore } from '@/src/features/scanner/services/scanRequest';
import { useServices } from '@/src/shared/hooks/useServices';

type Labels = Partial<LabelPair>;

interface LabelStepsOptions {
  /** The flow's first steps. Its own steps follow them. */
  kinds: LabelKind[];
  /** If it holds the first label, the flow starts at the second step. */
  initialLabels?: Labels;
  /** Returning false keeps the flow on the step of a valid label. */
  canContinue?: (labels: Labels, kind: LabelKind) => boolean;
}

export interface LabelSteps {
  stepIndex: number;
  /** The label of the current step, or undefined on a later step. */
  kind: LabelKind | undefined;
  labels: Labels;
  /** The current step's field. */
  text: string;
  error: AppError | null;
  hasInput: boolean;
  setStepIndex: (stepIndex: number) => void;
  setText: (text: string) => void;
  submitLabel: (text: string) => void;
  openScanner: () => void;
}

/** Holds a flow's position and its two labels, whether they are typed or scanned. */
export function useLabelSteps({
  kinds,
  initialLabels = {},
  canContinue = () => true,
}: LabelStepsOptions): LabelSteps {
  const services = useServices();
  const [stepIndex, setStepIndex] = useState(Object.keys(initialLabels).length > 0 ? 1 : 0);
  const [labels, setLabels] = useState(initialLabels);
  /** Text that has been typed but not accepted. A kind has a draft or a label, never both. */
  const [drafts, setDrafts] = useState<Partial<Record<LabelKind, string>>>({});
  const [error, setError] = useState<AppError | null>(null);
  const kind = kinds[stepIndex];

  function goToStep(nextStepIndex: number): void {
    setError(null);
    setStepIndex(nextStepIndex);
  }

  function setText(text: string): void {
    if (kind !== undefined) {
      setError(null);
      setDrafts({ ...drafts, [kind]: text });
      setLabels({ ...labels, [kind]: undefined });
    }
  }

  function acceptLabels(nextLabels: Labels, acceptedKind: LabelKind): void {
    setLabels(nextLabels);
    setDrafts((current) => ({ ...current, [acceptedKind]: undefined }));
    goToStep(kinds.indexOf(acceptedKind) + (canContinue(nextLabels, acceptedKind) ? 1 : 0));
  }

  function submitLabel(text: string): void {
    if (kind === undefined) {
      return;
    }
    // The field shows an accepted label's value, which lacks the serial and the scanned text.
    const acceptedText = text === getLabelValue(labels, kind) ? labels[kind]?.rawText : undefined;
    try {
      acceptLabels(addLabel(labels, kind, acceptedText ?? text), kind);
    } catch (thrown) {
      const appError = toAppError(thrown);
      // The other label is of no use here, and a hardware scanner would append to it.
      if (appError.code === 'shipmentIsLoggerLabel' || appError.code === 'macIsShipmentLabel') {
        setText('');
      }
      services.device.playHaptic('error');
      setError(appError);
    }
  }

  function openScanner(): void {
    const remainingKinds = kinds
      .slice(stepIndex)
      .filter((other) => other === kind || labels[other] === undefined);
    const request = { kinds: remainingKinds, labels, onScan: acceptLabels };
    getScanRequestStore(services).setState({ request });
    router.navigate('/scanner');
  }

  return {
    stepIndex,
    kind,
    labels,
    text: kind === undefined ? '' : (drafts[kind] ?? getLabelValue(labels, kind) ?? ''),
    error,
    hasInput: kinds.some((other) => Boolean(drafts[other] ?? labels[other])),
    setStepIndex: goToStep,
    setText,
    submitLabel,
    openScanner,
  };
}
