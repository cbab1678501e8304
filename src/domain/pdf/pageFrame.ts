import { drawMark } from './mark';
import type { PageCanvas } from './PageCanvas';
import {
  CONTENT_LEFT,
  CONTENT_RIGHT,
  FOOTER_BASELINE,
  PAGE_HEIGHT,
  TEXT_STYLES,
} from './pageStyle';
import type { ReportContent } from './reportContent';

const HEADER_TOP = 33;
const HEADER_HEIGHT = 30;
const MAX_LOGO_WIDTH = 120;
const MAX_SHIPMENT_ID_WIDTH = 190;
const TITLE_SIZES = { max: 13.5, min: 6, step: 0.5 };
const TITLE_LINE_SPACING = 1.15;

type Size = Record<'width' | 'height', number>;

/** Draws the header and the footer, without the page number. `logoSize` null selects the mark. */
export function drawFrame(canvas: PageCanvas, content: ReportContent, logoSize: Size | null): void {
  let logoWidth = HEADER_HEIGHT;
  if (logoSize === null) {
    drawMark(canvas, { x: CONTENT_LEFT, y: HEADER_TOP }, HEADER_HEIGHT);
  } else {
    logoWidth = drawLogo(canvas, logoSize);
  }

  const idStyle = {
    size: 13.5,
    isBold: true,
    align: 'right',
    maxWidth: MAX_SHIPMENT_ID_WIDTH,
  } as const;
  const labelStyle = { ...TEXT_STYLES.label, align: 'right' } as const;
  const shipmentWidth = Math.max(
    canvas.measureText(content.shipmentLabel, labelStyle),
    Math.min(canvas.measureText(content.shipmentId, idStyle), MAX_SHIPMENT_ID_WIDTH),
  );
  const titleLeft = CONTENT_LEFT + logoWidth + 9;
  drawTitle(canvas, content.title, titleLeft, CONTENT_RIGHT - shipmentWidth - 16 - titleLeft);
  canvas.drawText(content.shipmentLabel, { x: CONTENT_RIGHT, y: HEADER_TOP + 10 }, labelStyle);
  canvas.drawText(content.shipmentId, { x: CONTENT_RIGHT, y: HEADER_TOP + 26.5 }, idStyle);
  canvas.drawText(content.producer, { x: CONTENT_LEFT, y: FOOTER_BASELINE }, TEXT_STYLES.caption);
}

export function drawPageNumber(canvas: PageCanvas, text: string): void {
  const origin = { x: CONTENT_RIGHT, y: FOOTER_BASELINE };
  canvas.drawText(text, origin, { ...TEXT_STYLES.caption, align: 'right' });
}

/** Keeps the logo's aspect ratio. Returns its printed width. */
function drawLogo(canvas: PageCanvas, { width, height }: Size): number {
  const scale = Math.min(MAX_LOGO_WIDTH / width, HEADER_HEIGHT / height);
  const bottom = PAGE_HEIGHT - HEADER_TOP - (HEADER_HEIGHT + height * scale) / 2;
  const matrix = [scale, 0, 0, scale, CONTENT_LEFT, bottom].map((value) => value.toFixed(5));
  canvas.appendOperators(`q ${matrix.join(' ')} cm /logo Do Q`);
  return width * scale;
}

/** Wraps the title, at the largest size at which it fits the header. */
function drawTitle(canvas: PageCanvas, title: string, x: number, maxWidth: number): void {
  const style = { size: TITLE_SIZES.max, isBold: true };
  let lines = canvas.wrapText(title, style, maxWidth);
  while (
    lines.length * style.size * TITLE_LINE_SPACING > HEADER_HEIGHT &&
    style.size > TITLE_SIZES.min
  ) {
    style.size -= TITLE_SIZES.step;
    lines = canvas.wrapText(title, style, maxWidth);
  }

  const lineHeight = style.size * TITLE_LINE_SPACING;
  const top = HEADER_TOP + (HEADER_HEIGHT - lines.length * lineHeight) / 2;
  lines.forEach((line, index) => {
    canvas.drawText(line, { x, y: top + (index + 0.8) * lineHeight }, style);
  });
}
