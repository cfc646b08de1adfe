import type { MeetingPlace } from '@inkgrove/domain';

/** Android lets the user choose a maps app for a geo URI; iOS opens this link in Apple Maps. */
export function createDirectionsUrl({ name, lat, lng }: MeetingPlace, platform: string): string {
  const point = `${lat},${lng}`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return platform === 'android'
    ? `geo:${point}?q=${point}(${label})`
    : `https://maps.apple.com/?daddr=${point}&q=${label}`;
}
