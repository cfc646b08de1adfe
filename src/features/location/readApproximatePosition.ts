import { type Coordinates, roundCoordinate, SECOND_MS } from '@inkgrove/domain';

import type { LocationService } from '@/services/location/LocationService';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

/** The only reader of the device's position. Exact values never leave this function. */
export async function readApproximatePosition(
  location: Pick<LocationService, 'getPosition'>,
): Promise<Coordinates> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`getPosition timed out after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
  });
  try {
    const { lat, lng } = await Promise.race([location.getPosition(), timeout]);
    return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
  } finally {
    clearTimeout(timer);
  }
}
