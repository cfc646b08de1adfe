import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { colors, headerGradientColors } from '../../src/theme/colors';
import { logoPaths } from '../../src/theme/logoPaths';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.resolve('assets/images');

const BACKGROUND = `
  <radialGradient id="glow" cx="0.5" cy="0.3" r="0.8">
    <stop offset="0" stop-color="${headerGradientColors.emerald}"/>
    <stop offset="1" stop-color="${colors.background}"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#glow)"/>`;

function createMark(scale: number, bookColor: string, sproutColor: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -53)">
      <path d="${logoPaths.book}" fill="${bookColor}"/>
      <path d="${logoPaths.sprout} ${logoPaths.veins}" fill="${sproutColor}" fill-rule="evenodd"/>
    </g>`;
}

function writeImage(fileName: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: IMAGE_SIZE },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderer.render().asPng());
}

// Android masks an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_SCALE = 0.5;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeImage('icon.png', BACKGROUND + createMark(0.7, colors.primary, colors.primaryText));
writeImage('adaptive-icon.png', createMark(ADAPTIVE_SCALE, colors.primary, colors.primaryText));
writeImage('adaptive-icon-monochrome.png', createMark(ADAPTIVE_SCALE, colors.text, colors.text));
writeImage('splash-icon.png', createMark(0.8, colors.primary, colors.primaryText));
