// Renders the icon and splash images from mark.svg and the palette: node assets/render-icons.js
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/ui/palette.ts';

const CANVAS_SIZE_PX = 1024;

const IMAGES = {
  'icon.png': { markSizePx: 800, color: LIGHT_PALETTE.onAccent, background: LIGHT_PALETTE.accent },
  'icon-dark.png': { markSizePx: 800, color: DARK_PALETTE.accent },
  // Launchers may crop everything outside the central 61%.
  'adaptive-icon.png': { markSizePx: 540, color: LIGHT_PALETTE.onAccent },
  'splash.png': { markSizePx: 720, color: LIGHT_PALETTE.accent },
  'splash-dark.png': { markSizePx: 720, color: DARK_PALETTE.accent },
};

const mark = readFileSync(new URL('mark.svg', import.meta.url), 'utf8');

for (const [fileName, { markSizePx, color, background = 'none' }] of Object.entries(IMAGES)) {
  const offsetPx = (CANVAS_SIZE_PX - markSizePx) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}">
      <rect width="100%" height="100%" fill="${background}" />
      <g transform="translate(${offsetPx} ${offsetPx}) scale(${markSizePx / CANVAS_SIZE_PX})">
        ${mark.replaceAll('currentColor', color)}
      </g>
    </svg>`;
  const image = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  writeFileSync(new URL(fileName, import.meta.url), image.asPng());
}
