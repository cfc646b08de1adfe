import { type Coordinates, roundCoordinate, SECOND_MS } from '@inkgrove/domain';

import { withTimeout } from '@/lib/withTimeout';
import type { LocationService } from '@/services/location/LocationService';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** The only reader of the device's position. Exact values never leave this function. */
export async function readApproximatePosition(
  location: Pick<LocationService, 'getPosition'>,
): Promise<Coordinates> {
  const { lat, lng } = await withTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
  return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
}
