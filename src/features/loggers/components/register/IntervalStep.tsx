import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INTERVALS_SEC } from '@/src/domain/intervals';
import type { LabelPair } from '@/src/domain/labelPair';
import { pickLimits } from '@/src/domain/limits';
import { Button } from '@/src/shared/atoms/Button';
import { LimitsSheet } from '@/src/shared/components/LimitsSheet';
import { OptionGrid } from '@/src/shared/components/OptionGrid';
import { Screen } from '@/src/shared/components/Screen';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { CapacityCard } from './CapacityCard';
import { useLimitsFormatter } from '../../hooks/useLimitsFormatter';
import type { RecordingChoices } from '../../hooks/useRegisterFlow';
import { LabelSummary } from '../flow/LabelSummary';
import { StepTitle } from '../flow/StepTitle';

interface IntervalStepProps {
  header: ReactNode;
  labels: LabelPair;
  choices: RecordingChoices;
  onChange: (choices: RecordingChoices) => void;
  onContinue: () => void;
}

export function IntervalStep({
  header,
  labels,
  choices,
  onChange,
  onContinue,
}: IntervalStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatInterval } = useFormatters();
  const formatLimits = useLimitsFormatter();
  const settings = useUiStore((state) => state.settings);
  const [isEditingLimits, setIsEditingLimits] = useState(false);

  return (
    <Screen header={header} footer={<Button label={t('common.continue')} onPress={onContinue} />}>
      <StepTitle title={t('loggers.register.intervalTitle')} />
      <OptionGrid<number>
        label={t('loggers.fields.interval')}
        options={INTERVALS_SEC.map((value) => ({ value, label: formatInterval(value) }))}
        value={choices.intervalSec}
        onChange={(intervalSec) => onChange({ ...choices, intervalSec })}
      />
      <CapacityCard intervalSec={choices.intervalSec} />
      <LabelSummary labels={labels}>
        <ValueRow
          label={t('loggers.fields.limits')}
          value={formatLimits(choices.limits)}
          onPress={() => setIsEditingLimits(true)}
        />
      </LabelSummary>
      <LimitsSheet
        isVisible={isEditingLimits}
        limits={choices.limits}
        defaultLimits={pickLimits(settings)}
        onSave={(limits) => onChange({ ...choices, limits })}
        onClose={() => setIsEditingLimits(false)}
      />
    </Screen>
  );
}
