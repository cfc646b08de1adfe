import type { Town, Venue } from '@inkgrove/domain';

/** Venues and towns have no id; a name and a position identify one. */
export function getLocationKey({ name, lat, lng }: Town | Venue): string {
  return `${name}@${lat},${lng}`;
}
