const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(color: string, offset: number): number {
  return Number.parseInt(color.slice(offset, offset + 2), 16);
}

/** Interpolates two `#rrggbb` colours: `ratio` 0 returns `startColor`, and 1 returns `endColor`. */
export function mixColors(startColor: string, endColor: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const value =
      parseChannel(startColor, offset) * (1 - ratio) + parseChannel(endColor, offset) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
