import { getFraction, getSeriesRange, getValueAxis, type Range } from './chartAxes';
import type { ChartPoint, ChartSeries } from './chartSeries';
import type { Quantity } from './tripSummary';

/** Keeps the line's ends and a lone point from being cut at the edge of the plot. */
const EDGE_INSET = 3;
/** A touch selects mainly by time. Height decides between neighbours, such as a spike and its base. */
const VERTICAL_DISTANCE_WEIGHT = 0.15;

interface Size {
  width: number;
  height: number;
}

/** Maps a series to a plot whose origin is its top left corner. */
export interface ChartScale extends Size {
  timeRange: Range;
  valueAxis: Range;
  limitRange: Range;
  getX: (timeSec: number) => number;
  getY: (value: number) => number;
}

export function createChartScale(
  series: ChartSeries,
  quantity: Quantity,
  limitRange: Range,
  { width, height }: Size,
): ChartScale {
  const timeRange = getSeriesRange(series, 'timeSec');
  const valueAxis = getValueAxis(series, limitRange, quantity);
  return {
    width,
    height,
    timeRange,
    valueAxis,
    limitRange,
    getX: (timeSec) => EDGE_INSET + (width - 2 * EDGE_INSET) * getFraction(timeSec, timeRange),
    getY: (value) => EDGE_INSET + (height - 2 * EDGE_INSET) * (1 - getFraction(value, valueAxis)),
  };
}

export function findNearestPoint(
  series: ChartSeries,
  { getX, getY }: ChartScale,
  x: number,
  y: number,
): ChartPoint | null {
  let nearestPoint: ChartPoint | null = null;
  let minDistance = Infinity;
  for (const point of series.flat()) {
    const distance =
      Math.abs(getX(point.timeSec) - x) +
      Math.abs(getY(point.value) - y) * VERTICAL_DISTANCE_WEIGHT;
    if (distance < minDistance) {
      nearestPoint = point;
      minDistance = distance;
    }
  }
  return nearestPoint;
}
