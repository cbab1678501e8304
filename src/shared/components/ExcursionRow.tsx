import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Excursion } from '@/src/domain/tripSummary';
import { AppText } from '@/src/shared/atoms/AppText';
import { IconTile } from '@/src/shared/atoms/IconTile';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { describeExcursion } from '@/src/utils/describeTrip';

import { ListRow } from './ListRow';
import { DIRECTION_ICONS, FRACTION_DIGITS } from './quantityValues';

interface ExcursionRowProps {
  excursion: Excursion;
  onPress?: () => void;
}

export function ExcursionRow({ excursion, onPress }: ExcursionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatHumidity, formatTemperature } = useFormatters();
  const { quantity, direction, isBoundary } = excursion;
  const formatValue = quantity === 'temperature' ? formatTemperature : formatHumidity;
  const startKey = isBoundary ? 'sessions.excursions.boundaryStart' : 'sessions.excursions.start';

  return (
    <ListRow
      leading={
        <IconTile icon={DIRECTION_ICONS[direction]} tone={isBoundary ? 'warning' : 'alarm'} />
      }
      title={describeExcursion(t, excursion)}
      subtitle={t('sessions.excursions.summary', {
        duration: formatDuration(excursion.durationSec),
        peak: formatValue(excursion.peak, FRACTION_DIGITS[quantity]),
      })}
      onPress={onPress}
    >
      <AppText variant="detail" color="textMuted">
        {t(startKey, { time: formatDateTime(excursion.startAt) })}
      </AppText>
    </ListRow>
  );
}
