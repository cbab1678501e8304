import type { PageCanvas, Point } from './PageCanvas';
import { CONTENT_LEFT, CONTENT_RIGHT, CONTENT_WIDTH, PRINT_COLORS, TEXT_STYLES } from './pageStyle';
import type { DetailsContent, StatusContent, TableCell, TableContent } from './reportContent';

export const ROW_HEIGHT = 15;
const ROW_BASELINE = 10.7;
const CELL_GAP = 8;

const STATUS_STYLES = {
  outOfLimits: { color: PRINT_COLORS.alarm, tint: PRINT_COLORS.alarmTint, symbol: '!' },
  indeterminate: { color: PRINT_COLORS.warning, tint: PRINT_COLORS.warningTint, symbol: '?' },
  boundaryExcursion: { color: PRINT_COLORS.warning, tint: PRINT_COLORS.warningTint, symbol: '!' },
  withinLimits: { color: PRINT_COLORS.success, tint: PRINT_COLORS.successTint, symbol: '✓' },
};

export function drawSectionTitle(canvas: PageCanvas, title: string, { x, y }: Point): void {
  canvas.drawText(title, { x, y: y + ROW_BASELINE }, TEXT_STYLES.heading);
}

/** Draws the limit status and its warnings. Returns the y of the bottom edge. */
export function drawStatus(canvas: PageCanvas, status: StatusContent, top: number): number {
  const { color, tint, symbol } = STATUS_STYLES[status.limitStatus];
  const textLeft = CONTENT_LEFT + 39;
  const textWidth = CONTENT_WIDTH - 39 - 14;
  const paragraphs = [
    { text: status.title, style: { size: 11, isBold: true, color } },
    { text: status.description, style: { size: 9.5 } },
    ...status.warnings.map((text) => ({ text, style: { size: 8 }, hasBullet: true })),
  ];

  let baseline = top + 5;
  const lines = paragraphs.flatMap((paragraph) => {
    const indent = 'hasBullet' in paragraph ? 8 : 0;
    baseline += 1.5;
    return canvas
      .wrapText(paragraph.text, paragraph.style, textWidth - indent)
      .map((text, index) => {
        baseline += paragraph.style.size * 1.25;
        const hasBullet = indent > 0 && index === 0;
        return { text, style: paragraph.style, hasBullet, x: textLeft + indent, y: baseline };
      });
  });

  const height = baseline + 12 - top;
  canvas.fillRoundedBox({ x: CONTENT_LEFT, y: top, width: CONTENT_WIDTH, height }, 12, tint);
  const iconCenter = { x: CONTENT_LEFT + 21, y: top + 22.5 };
  canvas.fillCircle(iconCenter, 8, color);
  canvas.drawText(
    symbol,
    { x: iconCenter.x, y: iconCenter.y + 3.6 },
    { size: 10, isBold: true, color: PRINT_COLORS.paper, align: 'center' },
  );
  for (const { text, style, hasBullet, x, y } of lines) {
    if (hasBullet) {
      canvas.drawText('•', { x: textLeft, y }, { ...style, color });
    }
    canvas.drawText(text, { x, y }, style);
  }
  return top + height;
}

/** Draws label and value pairs. Returns the y of the bottom edge. */
export function drawDetails(
  canvas: PageCanvas,
  details: DetailsContent,
  { x, y: top }: Point,
  width: number,
): number {
  drawSectionTitle(canvas, details.title, { x, y: top });
  let rowTop = top + ROW_HEIGHT;
  for (const [label, value] of details.rows) {
    const y = rowTop + ROW_BASELINE;
    const maxWidth = width - canvas.measureText(label, TEXT_STYLES.label) - CELL_GAP;
    canvas.strokeRule({ x, y: rowTop }, width);
    canvas.drawText(label, { x, y }, TEXT_STYLES.label);
    canvas.drawText(value, { x: x + width, y }, { ...TEXT_STYLES.value, align: 'right', maxWidth });
    rowTop += ROW_HEIGHT;
  }
  return rowTop;
}

/**
 * Draws a table whose columns take the given shares of the page width. The first column is
 * left-aligned and the others are right-aligned. Returns the y of the bottom edge.
 */
export function drawTable(
  canvas: PageCanvas,
  table: TableContent,
  top: number,
  columnShares: number[],
): number {
  drawSectionTitle(canvas, table.title, { x: CONTENT_LEFT, y: top });
  let rowTop = top + ROW_HEIGHT;
  if (table.rows.length === 0) {
    canvas.drawText(table.note, { x: CONTENT_LEFT, y: rowTop + ROW_BASELINE }, TEXT_STYLES.body);
    return rowTop + ROW_HEIGHT;
  }
  const noteOrigin = { x: CONTENT_RIGHT, y: top + ROW_BASELINE };
  canvas.drawText(table.note, noteOrigin, { ...TEXT_STYLES.caption, align: 'right' });

  function drawRow(cells: TableCell[], isHeader: boolean): void {
    let left = CONTENT_LEFT;
    cells.forEach((cell, index) => {
      const width = (columnShares[index] ?? 0) * CONTENT_WIDTH;
      const { text, isOutOfLimits } =
        typeof cell === 'string' ? { text: cell, isOutOfLimits: false } : cell;
      canvas.drawText(
        text,
        { x: index === 0 ? left : left + width, y: rowTop + ROW_BASELINE },
        {
          ...(isHeader ? TEXT_STYLES.label : TEXT_STYLES.body),
          ...(isOutOfLimits && { isBold: true, color: PRINT_COLORS.alarm }),
          align: index === 0 ? 'left' : 'right',
          maxWidth: width - CELL_GAP,
        },
      );
      left += width;
    });
    rowTop += ROW_HEIGHT;
  }

  drawRow(table.columnTitles, true);
  for (const cells of table.rows) {
    canvas.strokeRule({ x: CONTENT_LEFT, y: rowTop }, CONTENT_WIDTH);
    drawRow(cells, false);
  }
  return rowTop;
}
