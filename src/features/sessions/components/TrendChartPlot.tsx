import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getSeriesRange } from '@/src/domain/chartAxes';
import type { ChartScale } from '@/src/domain/chartScale';
import type { ChartSeries } from '@/src/domain/chartSeries';
import type { Quantity } from '@/src/domain/tripSummary';
import { useTheme } from '@/src/shared/theme/useTheme';

/** Where `LineChart` draws `maxValue`: in its SVG, and relative to the top of its view. */
const MAX_VALUE_Y = { inSvg: 10, inView: -1 };
const LINE_WIDTH = 2;

interface TrendChartPlotProps {
  series: ChartSeries;
  quantity: Quantity;
  scale: ChartScale;
}

/** Draws the limit band and the line. It is memoised, because the read-out renders on every move. */
export const TrendChartPlot = memo(function TrendChartPlot({
  series,
  quantity,
  scale,
}: TrendChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const { width, height, limitRange, getX, getY } = scale;
  const bandTop = getY(limitRange.max);
  const bandBottom = getY(limitRange.min);

  // One data set per segment leaves the gaps open. A lone point is doubled so that it draws a dot.
  const dataSet = series.map((segment) => ({
    thickness: segment.length === 1 ? 2 * LINE_WIDTH : LINE_WIDTH,
    data: (segment.length === 1 ? [...segment, ...segment] : segment).map((point) => ({
      x: getX(point.timeSec),
      value: height - getY(point.value),
      // By default the library prints each point's x as a label.
      labelComponent: () => null,
    })),
  }));
  const maxPointCount = Math.max(...dataSet.map(({ data }) => data.length));

  // A line exactly on a limit is inside, so a side that no point exceeds keeps the normal colour.
  const valueRange = getSeriesRange(series, 'value');
  const lineColor = colors[quantity];
  const aboveColor = valueRange.max > limitRange.max ? colors.alarm : lineColor;
  const belowColor = valueRange.min < limitRange.min ? colors.alarm : lineColor;
  const renderGradient = (): ReactElement => (
    <LinearGradient
      id={gradientId}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={MAX_VALUE_Y.inSvg}
      y2={MAX_VALUE_Y.inSvg + height}
    >
      <Stop offset={bandTop / height} stopColor={aboveColor} />
      <Stop offset={bandTop / height} stopColor={lineColor} />
      <Stop offset={bandBottom / height} stopColor={lineColor} />
      <Stop offset={bandBottom / height} stopColor={belowColor} />
    </LinearGradient>
  );

  return (
    <View aria-hidden style={[styles.plot, { height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect y={bandTop} width={width} height={bandBottom - bandTop} fill={colors.successTint} />
        {[bandTop, bandBottom].map((y) => (
          <Line key={y} x2={width} y1={y} y2={y} stroke={colors.outline} strokeDasharray="3 4" />
        ))}
      </Svg>
      <View style={styles.line}>
        <LineChart
          dataSet={dataSet}
          width={width}
          height={height}
          maxValue={height}
          xOffset={0}
          xScale={1}
          // The library sizes its SVG from the spacing, also when the points have an x.
          spacing={width / maxPointCount}
          initialSpacing={0}
          endSpacing={0}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          yAxisExtraHeight={0}
          xAxisThickness={0}
          strokeLinecap="round"
          lineGradient
          lineGradientId={gradientId}
          lineGradientComponent={renderGradient}
          hideAxesAndRules
          hideDataPoints
          disableScroll
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { overflow: 'hidden' },
  line: { position: 'absolute', top: -MAX_VALUE_Y.inView, left: 0, right: 0 },
});
