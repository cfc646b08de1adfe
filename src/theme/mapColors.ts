/** The colours of the map tiles. `npm run build:tiles` applies a change. */
export const mapColors = {
  water: '#0b2530',
  shallows: '#0f303c',
  land: '#1b1b1e',
  park: '#152b21',
  texture: '#2b2b30',
  minorRoad: '#36363c',
  majorRoad: '#4a4a52',
} as const;
