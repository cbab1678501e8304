import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getValueTicks } from '@/src/domain/chartAxes';
import type { ChartScale } from '@/src/domain/chartScale';
import { createUtcOffsetLookup } from '@/src/domain/timeZone';
import { AppText } from '@/src/shared/atoms/AppText';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { useServices } from '@/src/shared/hooks/useServices';
import { TYPOGRAPHY } from '@/src/shared/theme/typography';
import { listTimeLabels } from '@/src/utils/listTimeLabels';

/** The plot has a fixed height. Its figures are also in the read-out, which scales fully. */
const MAX_FONT_SCALE = 1.4;
/** In dp at font scale 1. */
const DIGIT_WIDTH = 8;
const TIME_LABEL_WIDTH = 72;

function useLabelScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

export function ValueAxis({ scale }: { scale: ChartScale }): ReactElement {
  const { formatNumber } = useFormatters();
  const labelScale = useLabelScale();
  const labelHeight = TYPOGRAPHY.caption.lineHeight * labelScale;
  const ticks = getValueTicks(scale.valueAxis, scale.limitRange, labelHeight / scale.height);
  const maxLength = Math.max(...ticks.map((value) => formatNumber(value).length));

  return (
    <View style={{ width: maxLength * DIGIT_WIDTH * labelScale }}>
      {ticks.map((value) => (
        <AppText
          key={value}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.valueLabel, { top: scale.getY(value) - labelHeight / 2 }]}
        >
          {formatNumber(value)}
        </AppText>
      ))}
    </View>
  );
}

/** Memoised, because finding local times takes several `Intl` calls. */
export const TimeAxis = memo(function TimeAxis({ scale }: { scale: ChartScale }): ReactElement {
  const { clock } = useServices();
  const formatters = useFormatters();
  const labelScale = useLabelScale();
  const width = TIME_LABEL_WIDTH * labelScale;
  const labels = listTimeLabels(scale.timeRange, {
    maxCount: Math.max(2, Math.floor(scale.width / width)),
    formatters,
    getOffsetSec: createUtcOffsetLookup(clock.getTimeZone()),
  });

  return (
    <View style={{ height: TYPOGRAPHY.caption.lineHeight * labelScale }}>
      {labels.map(({ timeSec, text }) => {
        // A label near the right edge ends at its time, so that it stays inside the card.
        const x = scale.getX(timeSec);
        const isAtEnd = x > scale.width - width / 4;
        return (
          <AppText
            key={timeSec}
            variant="caption"
            color="textMuted"
            align={isAtEnd ? 'right' : 'center'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[
              styles.timeLabel,
              { width, left: isAtEnd ? scale.width - width : x - width / 2 },
            ]}
          >
            {text}
          </AppText>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  valueLabel: { position: 'absolute', right: 0 },
  timeLabel: { position: 'absolute' },
});
