import { Resvg } from '@resvg/resvg-js';

/** Returns a PNG of a sunset, as a sample cover photo. */
export function renderCoverPhoto(width: number, height: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="wheat"/>
    <circle cx="50%" cy="50%" r="${width / 3}" fill="tomato"/>
    <rect y="55%" width="100%" height="45%" fill="teal"/>
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
