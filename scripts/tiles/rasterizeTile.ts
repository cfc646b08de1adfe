import { Resvg } from '@resvg/resvg-js';
import { encode } from 'fast-png';

import { mapColors } from '@/theme/mapColors';

export interface TileImage {
  png: Uint8Array;
  isSingleColor: boolean;
}

/** At most 16 colours, for 4 bits a pixel. */
const PALETTE = Object.values(mapColors).map((color) => [...Buffer.from(color.slice(1), 'hex')]);

const paletteIndexesByPixel = new Map<number, number>();

/** `pixel` holds red in its lowest byte, then green and blue. */
function findPaletteIndex(pixel: number): number {
  let paletteIndex = paletteIndexesByPixel.get(pixel);
  if (paletteIndex === undefined) {
    const distances = PALETTE.map((color) =>
      Math.hypot(...color.map((value, channel) => value - ((pixel >> (8 * channel)) & 0xff))),
    );
    paletteIndex = distances.indexOf(Math.min(...distances));
    paletteIndexesByPixel.set(pixel, paletteIndex);
  }
  return paletteIndex;
}

/** Converts RGBA bytes to palette indexes, two in each byte. */
function packPixels(pixels: Buffer): Uint8Array {
  const view = new DataView(pixels.buffer, pixels.byteOffset);
  let previous = { pixel: NaN, paletteIndex: 0 };
  function readPaletteIndex(offset: number): number {
    const pixel = view.getInt32(offset, true);
    if (pixel !== previous.pixel) previous = { pixel, paletteIndex: findPaletteIndex(pixel) };
    return previous.paletteIndex;
  }

  const pixelPairs = new Uint8Array(pixels.length / 8);
  for (let index = 0; index < pixelPairs.length; index++) {
    pixelPairs[index] = (readPaletteIndex(index * 8) << 4) | readPaletteIndex(index * 8 + 4);
  }
  return pixelPairs;
}

export function rasterizeTile(svg: string): TileImage {
  const { width, height, pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();
  const pixelPairs = packPixels(pixels);
  return {
    png: encode(
      { width, height, data: pixelPairs, depth: 4, channels: 1, palette: PALETTE },
      { zlib: { level: 9 } },
    ),
    isSingleColor: pixelPairs.every((pair) => pair === pixelPairs[0]),
  };
}
