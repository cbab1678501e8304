import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';

import { getLimitRange, getSeriesRange } from '@/src/domain/chartAxes';
import { createChartScale, findNearestPoint } from '@/src/domain/chartScale';
import type { ChartPoint, ChartSeries } from '@/src/domain/chartSeries';
import type { Limits } from '@/src/domain/limits';
import type { Quantity } from '@/src/domain/tripSummary';
import { MS_PER_SECOND } from '@/src/domain/units';
import { AppText } from '@/src/shared/atoms/AppText';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS, SPACING } from '@/src/shared/theme/tokens';

import { TimeAxis, ValueAxis } from './TrendChartAxes';
import { TrendChartPlot } from './TrendChartPlot';
import { TrendChartReadout } from './TrendChartReadout';

const PLOT_HEIGHT = 168;
const MARKER_SIZE = 12;

interface TrendChartProps {
  series: ChartSeries;
  quantity: Quantity;
  limits: Limits;
}

/** Shows a downsampled trip against its limits, in the phone's time zone. */
export function TrendChart(props: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (props.series.length === 0) {
    return (
      <View style={styles.empty}>
        <AppText color="textMuted">{t('report.chart.empty')}</AppText>
      </View>
    );
  }
  return <FilledTrendChart key={props.quantity} {...props} />;
}

function FilledTrendChart({ series, quantity, limits }: TrendChartProps): ReactElement {
  const styles = useStyles();
  const summary = useChartSummary({ series, quantity, limits });
  const windowWidth = useWindowDimensions().width;
  // The estimate lets the first frame draw the chart. `onLayout` corrects it.
  const [width, setWidth] = useState(windowWidth * 0.7);
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
  const { min, max } = getLimitRange(limits, quantity);
  const scale = useMemo(
    () => createChartScale(series, quantity, { min, max }, { width, height: PLOT_HEIGHT }),
    [series, quantity, min, max, width],
  );

  function selectPoint({ nativeEvent }: GestureResponderEvent): void {
    setSelectedPoint(findNearestPoint(series, scale, nativeEvent.locationX, nativeEvent.locationY));
  }

  return (
    <View style={styles.chart}>
      <TrendChartReadout point={selectedPoint} quantity={quantity} limits={limits} />
      <View accessible role="img" aria-label={summary} style={styles.axesRow}>
        <ValueAxis scale={scale} />
        <View style={styles.plotColumn}>
          <View
            testID="trend-chart-plot"
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectPoint}
            onResponderMove={selectPoint}
          >
            {/* Touch locations are relative to the touched view, so no child may take a touch. */}
            <View style={styles.plot}>
              <TrendChartPlot series={series} quantity={quantity} scale={scale} />
              {selectedPoint && (
                <View style={[styles.cursor, { left: scale.getX(selectedPoint.timeSec) }]}>
                  <View style={[styles.marker, { top: scale.getY(selectedPoint.value) }]} />
                </View>
              )}
            </View>
          </View>
          <TimeAxis scale={scale} />
        </View>
      </View>
    </View>
  );
}

function useChartSummary({ series, quantity, limits }: TrendChartProps): string {
  const { t } = useTranslation();
  const { formatDateTime, formatReading, formatTemperatureRange, formatHumidityRange } =
    useFormatters();
  const formatRange = quantity === 'temperature' ? formatTemperatureRange : formatHumidityRange;
  const timeRange = getSeriesRange(series, 'timeSec');
  const valueRange = getSeriesRange(series, 'value');
  const limitRange = getLimitRange(limits, quantity);

  const summary = t('report.chart.summary', {
    name: t(`report.chart.names.${quantity}`),
    start: formatDateTime(timeRange.min * MS_PER_SECOND),
    end: formatDateTime(timeRange.max * MS_PER_SECOND),
    min: formatReading(quantity, valueRange.min),
    max: formatReading(quantity, valueRange.max),
    limits: formatRange(limitRange.min, limitRange.max),
  });
  return series.length > 1 ? `${summary} ${t('report.chart.hasGaps')}` : summary;
}

const useStyles = createStylesHook((colors) => ({
  chart: { gap: SPACING.xs },
  empty: {
    minHeight: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  axesRow: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.sm },
  plotColumn: { flex: 1, gap: SPACING.xs },
  plot: { pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    marginLeft: -MARKER_SIZE / 2 + 0.5,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.ink,
  },
}));
