/** The colours of the map tiles. `npm run build:tiles` applies a change. */
export const mapColors = {
  water: '#0b2530',
  land: '#18181b',
  builtUp: '#1f1f23',
  park: '#152a21',
  shoreline: '#1d4552',
  gridDot: '#303036',
  minorRoad: '#303036',
  majorRoad: '#45454d',
  border: '#45454d',
} as const;
