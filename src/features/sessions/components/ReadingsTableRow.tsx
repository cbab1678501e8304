import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Limits } from '@/src/domain/limits';
import { FRACTION_DIGITS, QUANTITY_SCALES } from '@/src/domain/quantities';
import { MISSING_VALUE } from '@/src/domain/readings';
import type { Quantity } from '@/src/domain/tripSummary';
import { MS_PER_SECOND, SECONDS_PER_MINUTE } from '@/src/domain/units';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { AppText } from '@/src/shared/atoms/AppText';
import { Icon } from '@/src/shared/atoms/Icon';
import { DIRECTION_ICONS, findLimitDirection } from '@/src/shared/components/quantityValues';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { SPACING } from '@/src/shared/theme/tokens';

import type { ReadingRow } from '../services/tripReadings';

/** Four columns cannot wrap, so their text grows only as far as a 320 dp screen allows. */
const CELL_TEXT = { variant: 'detail', isTabular: true, maxFontSizeMultiplier: 1.15 } as const;
const HEADER_TEXT = { ...CELL_TEXT, variant: 'captionStrong', color: 'textMuted' } as const;

export function ReadingsTableHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <AppText {...HEADER_TEXT} style={styles.number}>
        {t('sessions.table.number')}
      </AppText>
      <AppText {...HEADER_TEXT} style={styles.time}>
        {t('sessions.table.time')}
      </AppText>
      <View style={styles.value}>
        <AppText {...HEADER_TEXT}>°C</AppText>
      </View>
      <View style={styles.value}>
        <AppText {...HEADER_TEXT}>{t('common.humidityUnit')}</AppText>
      </View>
    </View>
  );
}

interface ReadingsTableRowProps {
  reading: ReadingRow;
  session: SessionRow;
}

export function ReadingsTableRow({ reading, session }: ReadingsTableRowProps): ReactElement {
  const styles = useStyles();
  const { formatNumber, formatTime, formatTimeWithSeconds } = useFormatters();
  const { limits, intervalSec } = session;
  const formatReadingTime = intervalSec < SECONDS_PER_MINUTE ? formatTimeWithSeconds : formatTime;

  return (
    <View accessible style={styles.row}>
      <AppText {...CELL_TEXT} color="textMuted" style={styles.number}>
        {formatNumber(reading.seq + 1)}
      </AppText>
      <AppText {...CELL_TEXT} style={styles.time}>
        {formatReadingTime(reading.timeSec * MS_PER_SECOND)}
      </AppText>
      <ValueCell quantity="temperature" storedValue={reading.temperatureCenti} limits={limits} />
      <ValueCell quantity="humidity" storedValue={reading.humidityDeci} limits={limits} />
    </View>
  );
}

interface ValueCellProps {
  quantity: Quantity;
  storedValue: number;
  limits: Limits;
}

function ValueCell({ quantity, storedValue, limits }: ValueCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const value = storedValue === MISSING_VALUE ? null : storedValue / QUANTITY_SCALES[quantity];
  const direction = findLimitDirection(value, quantity, limits);

  return (
    <View style={styles.value}>
      {direction && (
        <Icon
          name={DIRECTION_ICONS[direction]}
          size={14}
          color="alarm"
          label={t(`sessions.table.beyondLimit.${direction}`)}
        />
      )}
      <AppText
        {...CELL_TEXT}
        variant={direction ? 'detailStrong' : 'detail'}
        color={direction ? 'alarm' : 'ink'}
      >
        {formatNumber(value, FRACTION_DIGITS[quantity])}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 40,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  number: { flex: 1 },
  time: { flex: 1.15 },
  value: {
    flex: 1.1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
}));
