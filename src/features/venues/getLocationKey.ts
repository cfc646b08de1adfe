import type { Coordinates } from '@inkgrove/domain';

/** Venues and towns have no id; a name and a position identify one. */
export function getLocationKey({ name, lat, lng }: Coordinates & { name: string }): string {
  return `${name}@${lat},${lng}`;
}
