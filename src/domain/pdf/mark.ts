import { drawSvgPath, LineCapStyle, LineJoinStyle, setLineJoin } from '@cantoo/pdf-lib';

import { BRAND_MARK } from '../brandMark';
import { type PageCanvas, parseColor, type Point } from './PageCanvas';
import { PAGE_HEIGHT } from './pageStyle';

/** Draws the Coldtrail mark as vectors, `size` points wide. */
export function drawMark(canvas: PageCanvas, { x, y }: Point, size: number): void {
  const { tile, trace, dot } = BRAND_MARK;
  const scale = size / BRAND_MARK.size;
  canvas.fillRoundedBox({ x, y, width: size, height: size }, tile.cornerRadius * scale, tile.color);

  const traceOperators = drawSvgPath(trace.path, {
    x,
    y: PAGE_HEIGHT - y,
    scale,
    color: undefined,
    borderColor: parseColor(trace.color),
    borderWidth: trace.strokeWidth,
    borderLineCap: LineCapStyle.Round,
  });
  canvas.appendOperators([setLineJoin(LineJoinStyle.Round), ...traceOperators].join(' '));

  canvas.fillCircle({ x: x + dot.x * scale, y: y + dot.y * scale }, dot.radius * scale, dot.color);
}
