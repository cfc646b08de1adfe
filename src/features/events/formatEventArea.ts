import type { Coordinates, Event } from '@inkgrove/domain';

import { formatNumber } from '@/lib/formatNumbers';

import { calculateEventDistanceKm } from './eventFilters';

/** "Online" or "Fatih, Istanbul · 1 km". Whole kilometres, since `position` and a pin can be that inexact. */
export function formatEventArea(event: Event, position: Coordinates | null): string {
  if (event.mode === 'online') {
    return 'Online';
  }
  const area = (event.venueArea === '' ? event.venueName : event.venueArea) ?? '';
  const distanceKm = calculateEventDistanceKm(event, position);
  return distanceKm === null
    ? area
    : `${area} · ${formatNumber(Math.max(1, Math.round(distanceKm)))} km`;
}
