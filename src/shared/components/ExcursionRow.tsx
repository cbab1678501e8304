import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Excursion } from '@/src/domain/tripSummary';
import { AppText } from '@/src/shared/atoms/AppText';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { describeExcursion } from '@/src/utils/describeTrip';

import { ListRow } from './ListRow';
import { DIRECTION_ICONS } from './quantityValues';

interface ExcursionRowProps {
  excursion: Excursion;
  onPress?: () => void;
}

export function ExcursionRow({ excursion, onPress }: ExcursionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatReading } = useFormatters();
  const { quantity, direction, isBoundary } = excursion;
  const startKey = isBoundary ? 'sessions.excursions.boundaryStart' : 'sessions.excursions.start';

  return (
    <ListRow
      leading={
        <IconTile icon={DIRECTION_ICONS[direction]} tone={isBoundary ? 'warning' : 'alarm'} />
      }
      title={describeExcursion(t, excursion)}
      subtitle={t('sessions.excursions.summary', {
        duration: formatDuration(excursion.durationSec),
        peak: formatReading(quantity, excursion.peak),
      })}
      onPress={onPress}
    >
      <AppText variant="detail" color="textMuted">
        {t(startKey, { time: formatDateTime(excursion.startAt) })}
      </AppText>
    </ListRow>
  );
}
