import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { estimateRemainingSec, type ExtractionProgress } from '@/src/domain/extractionProgress';
import { Card } from '@/src/shared/atoms/Card';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { FigureRow } from '@/src/shared/components/FigureRow';
import { LoggerSearchStatus } from '@/src/shared/components/LoggerSearchStatus';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { ReadingCount } from './ReadingCount';

const PHASE_CHIPS = {
  transferring: { tone: 'success', icon: 'bluetooth' },
  reconnecting: { tone: 'warning', icon: 'sync' },
  savingCsv: { tone: 'success', icon: 'checkmark' },
  buildingPdf: { tone: 'success', icon: 'checkmark' },
} as const;

export function ProgressCard({ progress }: { progress: ExtractionProgress }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPercent } = useFormatters();
  const { phase, rssiDbm, batteryPercent, recordsPerSecond } = progress;
  const remainingSec = phase === 'transferring' ? estimateRemainingSec(progress) : null;
  const noValue = formatNumber(null);

  return (
    <Card>
      {phase === 'searching' || phase === 'connecting' ? (
        <LoggerSearchStatus progress={{ stage: phase, rssiDbm }} />
      ) : (
        <View accessible role="status" aria-live="polite">
          <StatusChip {...PHASE_CHIPS[phase]} label={t(`extraction.phases.${phase}`)} />
        </View>
      )}
      <ReadingCount receivedCount={progress.receivedCount} expectedCount={progress.expectedCount} />
      <FigureRow
        figures={[
          { label: t('extraction.rate'), value: formatNumber(recordsPerSecond, 0) },
          {
            label: t('extraction.timeLeft'),
            value: remainingSec === null ? noValue : formatDuration(remainingSec),
          },
          {
            label: t('extraction.battery'),
            value: batteryPercent === null ? noValue : formatPercent(batteryPercent),
          },
        ]}
      />
    </Card>
  );
}
