import type { MeetingPlace } from '@inkgrove/domain';

/** Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them as they are. */
function encodeLabel(text: string): string {
  return encodeURIComponent(text.replace(/[()]/g, ''));
}

/**
 * Android lets the user choose a maps app for a geo URI; iOS opens the link in Apple Maps. An
 * approximate pin is no destination, so its link searches for the name and town around the pin.
 */
export function createDirectionsUrl(place: MeetingPlace, platform: string): string {
  const { name, area, lat, lng } = place;
  const point = `${lat},${lng}`;
  if (place.isApproximate) {
    const searchText = encodeLabel([name, area].filter(Boolean).join(', '));
    return platform === 'android'
      ? `geo:${point}?q=${searchText}`
      : `https://maps.apple.com/?q=${searchText}&sll=${point}`;
  }
  return platform === 'android'
    ? `geo:${point}?q=${point}(${encodeLabel(name)})`
    : `https://maps.apple.com/?daddr=${point}&q=${encodeLabel(name)}`;
}
