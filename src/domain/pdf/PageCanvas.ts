import { drawSvgPath, rgb, type RGB } from '@cantoo/pdf-lib';

import { memoize } from '../memoize';
import { PAGE_HEIGHT, PRINT_COLORS, type TextStyle } from './pageStyle';
import type { ReportFontPair } from './reportFont';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

interface LineStyle {
  color: string;
  width: number;
  isDashed?: boolean;
}

const ALIGNMENT_SHIFTS = { left: 0, center: 0.5, right: 1 };

export function parseColor(hexColor: string): RGB {
  const parseChannel = (index: number): number =>
    parseInt(hexColor.slice(index, index + 2), 16) / 255;
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

/** Returns the three operands of the `rg` and `RG` operators. */
export const formatColor = memoize((hexColor: string): string => {
  const { red, green, blue } = parseColor(hexColor);
  return [red, green, blue].map((channel) => channel.toFixed(3)).join(' ');
});

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${(PAGE_HEIGHT - y).toFixed(2)}`;
}

function formatBox({ x, y, width, height }: Box): string {
  return `${formatPoint({ x, y: y + height })} ${width.toFixed(2)} ${height.toFixed(2)}`;
}

/**
 * Collects the operators of one content stream. pdf-lib's own page methods create several objects
 * per call, which is too slow for a thousand pages on Hermes.
 */
export class PageCanvas {
  private operators = '';

  constructor(private readonly fonts: ReportFontPair) {}

  getOperators(): string {
    return this.operators;
  }

  appendOperators(operators: string): void {
    this.operators += `${operators}\n`;
  }

  measureText(text: string, { size, isBold }: TextStyle): number {
    return this.fonts[isBold ? 'bold' : 'regular'].encodeText(text).width * size;
  }

  /** Breaks `text` at spaces, and inside a word that is wider than `maxWidth`. */
  wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    const lines: string[] = [];
    let line = '';
    let lineWidth = 0;
    for (const character of text) {
      lineWidth += this.measureText(character, style);
      if (lineWidth > maxWidth && character !== ' ') {
        const breakIndex = line.includes(' ') ? line.lastIndexOf(' ') + 1 : line.length;
        lines.push(line.slice(0, breakIndex).trimEnd());
        line = line.slice(breakIndex);
        lineWidth = this.measureText(line + character, style);
      }
      line += character;
    }
    return [...lines, line];
  }

  /** `y` is the baseline, and `x` the edge or centre that `style.align` names. */
  drawText(text: string, { x, y }: Point, style: TextStyle): void {
    const { color = PRINT_COLORS.ink, align = 'left', maxWidth = Infinity } = style;
    const fontName = style.isBold ? 'bold' : 'regular';
    const { hex, width } = this.fonts[fontName].encodeText(text);
    const size = Math.min(style.size, maxWidth / width);
    const origin = formatPoint({ x: x - width * size * ALIGNMENT_SHIFTS[align], y });
    this.appendOperators(
      `BT ${formatColor(color)} rg /${fontName} ${size.toFixed(2)} Tf ${origin} Td <${hex}> Tj ET`,
    );
  }

  fillBox(box: Box, color: string): void {
    this.appendOperators(`${formatColor(color)} rg ${formatBox(box)} re f`);
  }

  fillRoundedBox({ x, y, width, height }: Box, radius: number, color: string): void {
    const arc = `A${radius} ${radius} 0 0 1`;
    const path =
      `M${radius} 0 H${width - radius} ${arc} ${width} ${radius} ` +
      `V${height - radius} ${arc} ${width - radius} ${height} ` +
      `H${radius} ${arc} 0 ${height - radius} V${radius} ${arc} ${radius} 0 Z`;
    const operators = drawSvgPath(path, {
      x,
      y: PAGE_HEIGHT - y,
      scale: 1,
      color: parseColor(color),
      borderColor: undefined,
      borderWidth: 0,
    });
    this.appendOperators(operators.join(' '));
  }

  fillCircle({ x, y }: Point, radius: number, color: string): void {
    const box = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
    this.fillRoundedBox(box, radius, color);
  }

  /** Draws a polyline with round caps and joins. A single point becomes a dot. */
  strokeLine(points: Point[], { color, width, isDashed }: LineStyle): void {
    const coordinates = points.map(formatPoint);
    const dashPattern = isDashed ? '[2 3]' : '[]';
    this.appendOperators(
      `${formatColor(color)} RG ${width} w 1 J 1 j ${dashPattern} 0 d ` +
        `${coordinates[0]} m ${coordinates.join(' l ')} l S`,
    );
  }

  strokeRule({ x, y }: Point, length: number, color: string = PRINT_COLORS.hairline): void {
    this.fillBox({ x, y, width: length, height: 0.6 }, color);
  }

  /** Hides whatever `draw` paints outside `boxes`. */
  drawClipped(boxes: Box[], draw: () => void): void {
    this.appendOperators(`q ${boxes.map((box) => `${formatBox(box)} re`).join(' ')} W n`);
    draw();
    this.appendOperators('Q');
  }
}
