// Renders the PNG files in assets/ from assets/mark.svg: node dev/tools/renderIcons.mjs
import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = new URL('../../assets/', import.meta.url);
const markSvg = readFileSync(new URL('mark.svg', ASSETS_DIRECTORY), 'utf8');

function writePng(fileName, svg, widthPixels) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: widthPixels } }).render();
  writeFileSync(new URL(fileName, ASSETS_DIRECTORY), image.asPng());
}

// iOS rounds the corners itself.
const squareSvg = markSvg.replace(/ rx="\d+"/, '');
// Android shows only the middle two thirds of the foreground, over a background colour.
const foregroundSvg = markSvg
  .replace(/<rect id="tile".*\/>/, '')
  .replace('viewBox="0 0 64 64"', 'viewBox="-18 -18 100 100"');

writePng('icon.png', squareSvg, 1024);
writePng('adaptive-icon.png', foregroundSvg, 1024);
writePng('splash-icon.png', markSvg, 512);
writePng('mark.png', markSvg, 256);
