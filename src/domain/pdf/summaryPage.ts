import type { PageCanvas } from './PageCanvas';
import {
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_TOP,
  CONTENT_WIDTH,
  FOOTER_BASELINE,
  PRINT_COLORS,
  TEXT_STYLES,
} from './pageStyle';
import type { SummaryContent } from './reportContent';
import { drawChart } from './summaryChart';
import { drawDetails, drawStatus, drawTable, ROW_HEIGHT } from './summarySections';

const SECTION_GAP = 10;
const COLUMN_GAP = 24;
const REVIEW_LINE_Y = 768;
/** Leaves room for a signature above the review line. */
const SECTIONS_BOTTOM = REVIEW_LINE_Y - 26;

const STATISTICS_COLUMN_SHARES = [0.17, 0.19, 0.08, 0.08, 0.08, 0.08, 0.16, 0.16];
const EXCURSION_COLUMN_SHARES = [0.2, 0.26, 0.26, 0.16, 0.12];

/** Both charts together. They shrink when the status block lists many warnings. */
const CHARTS_HEIGHT = { preferred: 225, max: 290 };
const TEMPERATURE_CHART_SHARE = 0.6;
const MIN_EXCURSION_ROW_COUNT = 3;

/** Draws everything between the header and the footer of page 1. It always fits that page. */
export async function drawSummary(
  canvas: PageCanvas,
  summary: SummaryContent,
  yieldIfDue: () => Promise<void>,
): Promise<void> {
  let y = drawStatus(canvas, summary.status, CONTENT_TOP) + SECTION_GAP;
  await yieldIfDue();

  const columnWidth = (CONTENT_WIDTH - COLUMN_GAP) / 2;
  drawDetails(canvas, summary.logger, { x: CONTENT_RIGHT - columnWidth, y }, columnWidth);
  y = drawDetails(canvas, summary.trip, { x: CONTENT_LEFT, y }, columnWidth) + SECTION_GAP;
  y = drawTable(canvas, summary.statistics, y, STATISTICS_COLUMN_SHARES) + SECTION_GAP;
  await yieldIfDue();

  // The excursion table has a title row and a header row.
  const freeHeight = SECTIONS_BOTTOM - y - 2 * SECTION_GAP - 2 * ROW_HEIGHT;
  const fittingRowCount = Math.floor((freeHeight - CHARTS_HEIGHT.preferred) / ROW_HEIGHT);
  const rows = summary.excursions.rows.slice(0, Math.max(MIN_EXCURSION_ROW_COUNT, fittingRowCount));
  const chartsHeight = Math.min(CHARTS_HEIGHT.max, freeHeight - rows.length * ROW_HEIGHT);

  const temperatureHeight = chartsHeight * TEMPERATURE_CHART_SHARE;
  drawChart(canvas, summary.temperatureChart, y, temperatureHeight);
  await yieldIfDue();
  const humidityTop = y + temperatureHeight + SECTION_GAP;
  drawChart(canvas, summary.humidityChart, humidityTop, chartsHeight - temperatureHeight);
  await yieldIfDue();

  const note = summary.excursions.describeTotal(rows.length);
  y += chartsHeight + 2 * SECTION_GAP;
  drawTable(canvas, { ...summary.excursions, rows, note }, y, EXCURSION_COLUMN_SHARES);
  drawReviewLine(canvas, summary.reviewLabels);
  const checksumOrigin = { x: CONTENT_LEFT, y: FOOTER_BASELINE - 11 };
  canvas.drawText(summary.checksum, checksumOrigin, TEXT_STYLES.caption);
}

function drawReviewLine(canvas: PageCanvas, labels: string[]): void {
  const pitch = (CONTENT_WIDTH + COLUMN_GAP) / labels.length;
  labels.forEach((label, index) => {
    const x = CONTENT_LEFT + index * pitch;
    canvas.strokeRule({ x, y: REVIEW_LINE_Y }, pitch - COLUMN_GAP, PRINT_COLORS.outline);
    canvas.drawText(label, { x, y: REVIEW_LINE_Y + 12 }, TEXT_STYLES.label);
  });
}
