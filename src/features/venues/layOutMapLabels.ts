import {
  type Coordinates,
  isPublicVenue,
  type MapRectangle,
  projectCoordinates,
  type Town,
  type Venue,
} from '@inkgrove/domain';

import type { MapSize } from '@/services/map/MapProps';

/** A label's box, whose centre lies `offsetY` points below its position. */
interface LabelBox {
  size: MapSize;
  offsetY: number;
}

type LabelledTown = Coordinates & Pick<Town, 'name' | 'population'>;

export interface TownLabel extends LabelBox {
  town: LabelledTown;
}

interface MapLabels {
  landmarks: Venue[];
  townLabels: TownLabel[];
}

interface MapContent {
  pins: readonly Coordinates[];
  venues: readonly Venue[];
  /** Most populous first. */
  towns: readonly LabelledTown[];
  /** The parts of the screen under the credit and the buttons, as `projectCoordinates` gives them. */
  coveredRectangles: readonly MapRectangle[];
}

export const MIN_CITY_ZOOM = 11.5;
export const LANDMARK_BOX: LabelBox = { size: { width: 104, height: 54 }, offsetY: 15 };
const PIN_BOX: LabelBox = { size: { width: 44, height: 44 }, offsetY: 0 };
const TOWN_CHARACTER_WIDTH = 9;
const TOWN_LABEL_HEIGHT = 18;
/** At city zoom a name stands for a whole district, so it can move aside for a pin. */
const DISTRICT_OFFSETS = [0, -36, 56];
/** At lower zooms a name marks a point, so it moves aside only for a pin on that town. */
const PINNED_TOWN_OFFSETS = [0, 46, -46];
// Each label is a native view, so their number is bounded.
const MAX_LANDMARK_COUNT = 14;
const MAX_TOWN_LABEL_COUNT = 26;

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

  const pinRectangles = content.pins.map((pin) => getRectangle(pin, PIN_BOX));
  const reservedRectangles = [...pinRectangles, ...content.coveredRectangles];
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

  function listOffsets(town: Coordinates): number[] {
    if (isCityZoom) return DISTRICT_OFFSETS;
    const point = getRectangle(town, { size: { width: 0, height: 0 }, offsetY: 0 });
    return pinRectangles.some((pin) => calculateGap(point, pin) < 0) ? PINNED_TOWN_OFFSETS : [0];
  }

  const townLabels: TownLabel[] = [];
  for (const town of content.towns) {
    if (townLabels.length === MAX_TOWN_LABEL_COUNT) break;
    const size = {
      width: (town.name.length + 1) * TOWN_CHARACTER_WIDTH,
      height: TOWN_LABEL_HEIGHT,
    };
    const offsetY = listOffsets(town).find((offset) =>
      tryReserveBox(town, { size, offsetY: offset }),
    );
    if (offsetY !== undefined) townLabels.push({ town, size, offsetY });
  }
  return { landmarks, townLabels };
}
