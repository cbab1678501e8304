// Renders the app icons in assets/: node dev/tools/runTypeScript.mjs dev/tools/renderIcons.ts
import { writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { BRAND_MARK } from '@/src/domain/brandMark';

const { size, tile, trace, dot } = BRAND_MARK;

const GLYPH_SVG = `
  <path d="${trace.path}" fill="none" stroke="${trace.color}" stroke-width="${trace.strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="${dot.x}" cy="${dot.y}" r="${dot.radius}" fill="${dot.color}"/>`;

function createTileSvg(cornerRadius: number): string {
  return `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${tile.color}"/>`;
}

function writeIcon(fileName: string, content: string, margin = 0): void {
  const side = size + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>`;
  writeFileSync(`assets/${fileName}`, new Resvg(svg).render().asPng());
}

// iOS rounds the corners itself.
writeIcon('icon.png', createTileSvg(0) + GLYPH_SVG);
// Android shows the middle two thirds of this layer, over the background colour in the app config.
writeIcon('adaptive-icon.png', GLYPH_SVG, size / 4);
// Android crops the splash image to a circle.
writeIcon('splash-icon.png', createTileSvg(tile.cornerRadius) + GLYPH_SVG, size / 8);
