import { formatNumber } from '@/lib/formatNumbers';

/** "0.1 km", "1.2 km", "3 km", "1,204 km". */
export function formatDistance(distanceKm: number): string {
  const roundedKm = distanceKm < 10 ? Math.round(distanceKm * 10) / 10 : Math.round(distanceKm);
  return `${formatNumber(Math.max(0.1, roundedKm))} km`;
}
