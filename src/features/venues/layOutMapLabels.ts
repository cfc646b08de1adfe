import {
  type Coordinates,
  isPublicVenue,
  type MapRectangle,
  projectCoordinates,
  TILE_SIZE,
  type Town,
  unprojectPoint,
  type Venue,
} from '@inkgrove/domain';

import type { MapCamera, MapSize } from '@/services/map/MapProps';

/** A label's box, whose centre lies `offsetY` points below its position. */
interface LabelBox {
  size: MapSize;
  offsetY: number;
}

export interface TownLabel extends LabelBox {
  town: Town;
}

interface MapLabels {
  landmarks: Venue[];
  townLabels: TownLabel[];
}

interface MapContent {
  pins: readonly Coordinates[];
  venues: readonly Venue[];
  /** Most populous first. */
  towns: readonly Town[];
}

export const MIN_CITY_ZOOM = 11.5;
export const LANDMARK_BOX: LabelBox = { size: { width: 104, height: 54 }, offsetY: 15 };
const PIN_BOX: LabelBox = { size: { width: 44, height: 44 }, offsetY: 0 };
const TOWN_CHARACTER_WIDTH = 9;
const TOWN_LABEL_HEIGHT = 18;
/** At city zoom a name stands for a whole district, so it can move aside for a pin. */
const DISTRICT_OFFSETS = [0, -36, 56];
/** Labels this far off screen are drawn too, so that a short pan reveals no gap. */
const OVERSCAN = 48;
const MAX_CANDIDATE_COUNT = 400;
// Each label is a native view, so their number is bounded.
const MAX_LANDMARK_COUNT = 14;
const MAX_TOWN_LABEL_COUNT = 26;

/** Returns the first of `items` that lie on or just off the screen. */
export function listVisible<Item extends Coordinates>(
  items: readonly Item[],
  { center, zoom }: MapCamera,
  size: MapSize,
): Item[] {
  const { x, y } = projectCoordinates(center, zoom);
  const north = unprojectPoint({ x, y: y - size.height / 2 - OVERSCAN }, zoom).lat;
  const south = unprojectPoint({ x, y: y + size.height / 2 + OVERSCAN }, zoom).lat;
  const maxLngDelta = (360 * (size.width / 2 + OVERSCAN)) / (TILE_SIZE * 2 ** zoom);
  return items
    .filter(
      ({ lat, lng }) => lat <= north && lat >= south && Math.abs(lng - center.lng) <= maxLngDelta,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

function calculateGap(first: MapRectangle, second: MapRectangle): number {
  return Math.max(
    first.left - second.right,
    second.left - first.right,
    first.top - second.bottom,
    second.top - first.bottom,
  );
}

/** Selects the landmarks and town names that fit on screen beside the pins and each other. */
export function layOutMapLabels(content: MapContent, zoom: number): MapLabels {
  const isCityZoom = zoom >= MIN_CITY_ZOOM;
  const minGap = isCityZoom ? 2 : 14;

  function getRectangle(position: Coordinates, { size, offsetY }: LabelBox): MapRectangle {
    const { x, y } = projectCoordinates(position, zoom);
    const [left, top] = [x - size.width / 2, y + offsetY - size.height / 2];
    return { left, top, right: left + size.width, bottom: top + size.height };
  }

  const reservedRectangles = content.pins.map((pin) => getRectangle(pin, PIN_BOX));
  function tryReserveBox(position: Coordinates, box: LabelBox): boolean {
    const rectangle = getRectangle(position, box);
    const isFree = reservedRectangles.every((other) => calculateGap(rectangle, other) >= minGap);
    if (isFree) reservedRectangles.push(rectangle);
    return isFree;
  }

  const landmarks: Venue[] = [];
  for (const venue of isCityZoom ? content.venues : []) {
    if (landmarks.length === MAX_LANDMARK_COUNT) break;
    if (isPublicVenue(venue) && tryReserveBox(venue, LANDMARK_BOX)) landmarks.push(venue);
  }

  const townLabels: TownLabel[] = [];
  for (const town of content.towns) {
    if (townLabels.length === MAX_TOWN_LABEL_COUNT) break;
    const size = {
      width: (town.name.length + 1) * TOWN_CHARACTER_WIDTH,
      height: TOWN_LABEL_HEIGHT,
    };
    const offsets = isCityZoom ? DISTRICT_OFFSETS : [0];
    const offsetY = offsets.find((offset) => tryReserveBox(town, { size, offsetY: offset }));
    if (offsetY !== undefined) townLabels.push({ town, size, offsetY });
  }
  return { landmarks, townLabels };
}
