import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExtractionPhase, ExtractionProgress } from '@/src/domain/extractionProgress';
import { type Step, StepList, type StepState } from '@/src/shared/components/StepList';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

const STEP_NAMES = ['connect', 'transfer', 'csv', 'pdf'] as const;

const STEP_BY_PHASE: Record<ExtractionPhase, (typeof STEP_NAMES)[number]> = {
  searching: 'connect',
  connecting: 'connect',
  transferring: 'transfer',
  reconnecting: 'transfer',
  savingCsv: 'csv',
  buildingPdf: 'pdf',
};

interface ExtractionStepsProps {
  progress: ExtractionProgress;
  hasFailed?: boolean;
  footnote?: string;
}

export function ExtractionSteps({
  progress: { phase, buildFraction },
  hasFailed = false,
  footnote,
}: ExtractionStepsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const currentIndex = STEP_NAMES.indexOf(STEP_BY_PHASE[phase]);
  const currentState: StepState = hasFailed ? 'failed' : 'active';
  const currentDetail = t(`extraction.stepDetails.${phase}`, {
    percent: formatPercent(buildFraction * 100),
  });

  const steps = STEP_NAMES.map((name, index): Step => {
    const title = t(`extraction.steps.${name}`);
    if (index === currentIndex) {
      return { title, state: currentState, detail: hasFailed ? undefined : currentDetail };
    }
    return { title, state: index < currentIndex ? 'done' : 'pending' };
  });
  return <StepList steps={steps} footnote={footnote} />;
}
