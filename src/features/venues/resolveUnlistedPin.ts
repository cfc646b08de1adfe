import {
  containsLink,
  type Coordinates,
  isInTown,
  listTownsAround,
  parseMapLocation,
  roundCoordinate,
  type Town,
  type TownIndex,
} from '@inkgrove/domain';

export interface Pin extends Coordinates {
  isApproximate: boolean;
}

/** What the host has entered about the position of a venue that the bundled list lacks. */
export interface UnlistedPosition {
  town: Town;
  tappedPin: Pin | null;
  /** Pasted coordinates, a plus code or a maps link. It wins over `tappedPin`. */
  positionText: string;
}

export interface ResolvedPin {
  /** Always in the chosen town: its centre, unless the host gave a position there. */
  pin: Pin;
  /** Why the host's position was not used. */
  problem: { message: string; suggestedTown: Town | null } | null;
}

const LINK_WITHOUT_POSITION_MESSAGE =
  'This link doesn’t hold a position. In your maps app, press and hold the building, then copy the coordinates or the plus code.';
const UNREADABLE_POSITION_MESSAGE =
  'Paste coordinates such as 53.8003, -1.5487, a plus code or a maps link.';

/** Explains why `parseMapLocation` found no position in `text`. */
export function getPositionTextError(text: string): string {
  return containsLink(text) ? LINK_WITHOUT_POSITION_MESSAGE : UNREADABLE_POSITION_MESSAGE;
}

/** Coordinates with only 2 decimals mark a square kilometre, and not a building. */
function createPastedPin({ lat, lng }: Coordinates): Pin {
  return { lat, lng, isApproximate: roundCoordinate(lat) === lat && roundCoordinate(lng) === lng };
}

export function resolveUnlistedPin(
  towns: TownIndex,
  { town, tappedPin, positionText }: UnlistedPosition,
): ResolvedPin {
  const townPin = { lat: town.lat, lng: town.lng, isApproximate: true };
  const pastedPosition = parseMapLocation(positionText, town);
  if (positionText.trim() !== '' && pastedPosition === null) {
    const message = getPositionTextError(positionText);
    return { pin: townPin, problem: { message, suggestedTown: null } };
  }
  const pin = pastedPosition ? createPastedPin(pastedPosition) : tappedPin;
  if (pin === null) return { pin: townPin, problem: null };

  const nearbyTowns = listTownsAround(towns, pin);
  if (isInTown(pin, town, nearbyTowns)) return { pin, problem: null };
  const message = `That spot is outside ${town.name}.`;
  return { pin: townPin, problem: { message, suggestedTown: nearbyTowns[0] ?? null } };
}
