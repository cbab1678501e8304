import type { PageCanvas } from './PageCanvas';
import {
  CONTENT_LEFT,
  CONTENT_TOP,
  CONTENT_WIDTH,
  PAGE_HEIGHT,
  PRINT_COLORS,
  TEXT_STYLES,
} from './pageStyle';
import type { DataTableContent } from './reportContent';
import type { ColumnEdge } from './tableRows';

export const ROWS_PER_PAGE = 50;

const ROW_HEIGHT = 13.8;
const ROW_BASELINE = 10.1;
const ROWS_TOP = CONTENT_TOP + 22;
const ROW_LEFT = CONTENT_LEFT + 8;

/** Draws what table pages have in common: the column titles and the stripes of `rowCount` rows. */
export function drawTableGrid(
  canvas: PageCanvas,
  titles: DataTableContent['columnTitles'],
  columnEdges: ColumnEdge[],
  rowCount: number,
): void {
  for (const { column, x, align } of columnEdges) {
    const origin = { x: ROW_LEFT + x, y: ROWS_TOP - 6 };
    canvas.drawText(titles[column], origin, { ...TEXT_STYLES.heading, align });
  }
  canvas.strokeRule({ x: CONTENT_LEFT, y: ROWS_TOP - 0.6 }, CONTENT_WIDTH, PRINT_COLORS.outline);

  for (let rowIndex = 1; rowIndex < rowCount; rowIndex += 2) {
    const y = ROWS_TOP + rowIndex * ROW_HEIGHT;
    const stripe = { x: CONTENT_LEFT, y, width: CONTENT_WIDTH, height: ROW_HEIGHT };
    canvas.fillBox(stripe, PRINT_COLORS.stripe);
  }
}

/** Positions encoded rows on the grid, and restores the text state that they change. */
export function drawTableRows(canvas: PageCanvas, rowOperators: string): void {
  // Each row first moves down one line.
  const startBaseline = PAGE_HEIGHT - ROWS_TOP - ROW_BASELINE + ROW_HEIGHT;
  canvas.appendOperators(
    `q BT ${ROW_HEIGHT} TL ${ROW_LEFT} ${startBaseline} Td\n${rowOperators} ET Q`,
  );
}
