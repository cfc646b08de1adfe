import { Resvg } from '@resvg/resvg-js';

import { mapColors } from '@/theme/mapColors';

import { encodePalettePng } from './encodePalettePng';

const MAP_COLORS = Object.values(mapColors).map((color) => [...Buffer.from(color.slice(1), 'hex')]);

const mapColorsByPixel = new Map<number, number[]>();

/** `pixel` holds red in its lowest byte, then green and blue. */
function findNearestMapColor(pixel: number): number[] {
  let nearestColor = mapColorsByPixel.get(pixel);
  if (nearestColor === undefined) {
    const calculateDistance = (color: number[]): number =>
      Math.hypot(...color.map((value, channel) => value - ((pixel >> (8 * channel)) & 0xff)));
    nearestColor = MAP_COLORS.reduce((nearest, color) =>
      calculateDistance(color) < calculateDistance(nearest) ? color : nearest,
    );
    mapColorsByPixel.set(pixel, nearestColor);
  }
  return nearestColor;
}

/** Returns a PNG image whose palette holds only the map colours that the tile uses. */
export function rasterizeTile(svg: string): Uint8Array {
  const { width, pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const view = new DataView(pixels.buffer, pixels.byteOffset);
  const palette: number[][] = [];
  const paletteIndexes = new Uint8Array(width * width);
  let previous = { pixel: NaN, paletteIndex: 0 };
  for (let index = 0; index < paletteIndexes.length; index++) {
    const pixel = view.getInt32(index * 4, true);
    if (pixel !== previous.pixel) {
      const color = findNearestMapColor(pixel);
      if (!palette.includes(color)) palette.push(color);
      previous = { pixel, paletteIndex: palette.indexOf(color) };
    }
    paletteIndexes[index] = previous.paletteIndex;
  }
  return encodePalettePng(paletteIndexes, width, palette);
}
