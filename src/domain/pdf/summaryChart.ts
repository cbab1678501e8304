import { getFraction, getValueAxis, getValueTicks } from '../chartAxes';
import type { Box, PageCanvas } from './PageCanvas';
import { CONTENT_LEFT, CONTENT_RIGHT, PAGE_WIDTH, PRINT_COLORS, TEXT_STYLES } from './pageStyle';
import type { ChartContent } from './reportContent';
import { drawSectionTitle } from './summarySections';

const PLOT_LEFT = CONTENT_LEFT + 26;
const TITLE_HEIGHT = 21;
const TIME_AXIS_HEIGHT = 12;
const VALUE_LABEL_HEIGHT = 9;
const LINE_WIDTH = 0.9;
/** A wider line sets values out of limits apart in a black-and-white print. */
const ALARM_LINE_WIDTH = 1.5;

/** Draws a titled chart that takes `height` points from `top`. */
export function drawChart(
  canvas: PageCanvas,
  chart: ChartContent,
  top: number,
  height: number,
): void {
  drawSectionTitle(canvas, chart.title, { x: CONTENT_LEFT, y: top });
  const plot = {
    x: PLOT_LEFT,
    y: top + TITLE_HEIGHT,
    width: CONTENT_RIGHT - PLOT_LEFT,
    height: height - TITLE_HEIGHT - TIME_AXIS_HEIGHT,
  };
  if (chart.series.length === 0) {
    drawEmptyPlot(canvas, chart.emptyText, { ...plot, height: plot.height + TIME_AXIS_HEIGHT });
    return;
  }

  const { limitRange } = chart;
  const axis = getValueAxis(chart.series, limitRange, chart.quantity);
  const getY = (value: number): number => plot.y + plot.height * (1 - getFraction(value, axis));
  const bandTop = getY(limitRange.max);
  canvas.strokeRule(plot, plot.width);
  const band = { ...plot, y: bandTop, height: getY(limitRange.min) - bandTop };
  canvas.fillBox(band, PRINT_COLORS.successTint);
  drawTimeAxis(canvas, chart, plot);

  for (const y of [band.y, band.y + band.height]) {
    const ends = [plot.x, plot.x + plot.width].map((x) => ({ x, y }));
    canvas.strokeLine(ends, { color: PRINT_COLORS.outline, width: 0.5, isDashed: true });
  }
  for (const value of getValueTicks(axis, limitRange, VALUE_LABEL_HEIGHT / plot.height)) {
    const origin = { x: plot.x - 5, y: getY(value) + 2.5 };
    canvas.drawText(chart.formatValue(value), origin, { ...TEXT_STYLES.caption, align: 'right' });
  }

  const lines = chart.series.map((segment) =>
    segment.map(({ timeSec, value }) => ({ x: getX(timeSec, chart, plot), y: getY(value) })),
  );
  function strokeLines(color: string, width: number): void {
    for (const line of lines) {
      canvas.strokeLine(line, { color, width: line.length === 1 ? 2 * width : width });
    }
  }
  strokeLines(PRINT_COLORS[chart.quantity], LINE_WIDTH);
  canvas.drawClipped(listAlarmAreas(chart, band), () =>
    strokeLines(PRINT_COLORS.alarm, ALARM_LINE_WIDTH),
  );
}

/** Leaves out a side that no point exceeds, since a line exactly on a limit is inside. */
function listAlarmAreas({ series, limitRange }: ChartContent, band: Box): Box[] {
  const points = series.flat();
  const isAbove = points.some(({ value }) => value > limitRange.max);
  const isBelow = points.some(({ value }) => value < limitRange.min);
  const bandBottom = band.y + band.height;
  return [
    { x: 0, y: 0, width: PAGE_WIDTH, height: isAbove ? band.y : 0 },
    { x: 0, y: bandBottom, width: PAGE_WIDTH, height: isBelow ? bandBottom : 0 },
  ];
}

function getX(timeSec: number, chart: ChartContent, plot: Box): number {
  return plot.x + plot.width * getFraction(timeSec, chart.timeRange);
}

function drawTimeAxis(canvas: PageCanvas, chart: ChartContent, plot: Box): void {
  const bottom = plot.y + plot.height;
  canvas.strokeRule({ x: plot.x, y: bottom }, plot.width);
  for (const { timeSec, text } of chart.timeLabels) {
    const x = getX(timeSec, chart, plot);
    canvas.fillBox({ x: x - 0.25, y: bottom, width: 0.5, height: 3 }, PRINT_COLORS.outline);
    const origin = { x, y: bottom + TIME_AXIS_HEIGHT - 1 };
    canvas.drawText(text, origin, { ...TEXT_STYLES.caption, align: 'center' });
  }
}

function drawEmptyPlot(canvas: PageCanvas, text: string, { y, height }: Box): void {
  const width = CONTENT_RIGHT - CONTENT_LEFT;
  canvas.fillRoundedBox({ x: CONTENT_LEFT, y, width, height }, 6, PRINT_COLORS.stripe);
  const center = { x: PAGE_WIDTH / 2, y: y + height / 2 + 3 };
  canvas.drawText(text, center, { ...TEXT_STYLES.label, align: 'center' });
}
