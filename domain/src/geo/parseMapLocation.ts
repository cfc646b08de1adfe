import { decode, expand } from 'pluscodes';

import { type Coordinates, coordinatesSchema } from './coordinates';

export const MAX_MAP_LOCATION_LENGTH = 2000;

const DEGREES = String.raw`[-+]?\d{1,3}(?:\.\d+)?`;
/** Link parameters separate the two values by a comma, an encoded space or Bing's tilde. */
const PAIR = String.raw`(?<lat>${DEGREES})[,~][+ ]?(?<lng>${DEGREES})(?![\w.])`;

/** Links can hold several positions. A marker's comes before the centre of the view. */
const LINK_PATTERNS = [
  String.raw`!3d(?<lat>${DEGREES})!4d(?<lng>${DEGREES})(?!.*!3d)`,
  String.raw`!1d(?<lng>${DEGREES})!2d(?<lat>${DEGREES})(?!.*!1d)`,
  String.raw`[?&]mlat=(?<lat>${DEGREES})&mlon=(?<lng>${DEGREES})`,
  // Yandex and 2GIS put the longitude first.
  String.raw`(?:yandex|2gis)\..*[?&](?:pt|m|whatshere\[point\])=(?<lng>${DEGREES}),(?<lat>${DEGREES})`,
  String.raw`yandex\..*[?&]ll=(?<lng>${DEGREES}),(?<lat>${DEGREES})`,
  String.raw`[?&](?:q|query|daddr|destination|coordinate)=(?:loc:)?${PAIR}`,
  String.raw`/(?:place|search|dir/[^/]*)/${PAIR}`,
  // The view of a route is centred between its ends, not on the destination.
  String.raw`^(?!.*/dir/).*/@${PAIR}`,
  String.raw`(?:[?&](?:ll|center|cp)=|geo:)${PAIR}`,
  String.raw`#map=[\d.]+/(?<lat>${DEGREES})/(?<lng>${DEGREES})`,
].map((source) => new RegExp(source, 'i'));
const LINK = /(?:https?:\/\/|geo:|\b(?:[a-z\d-]+\.)+[a-z]{2,}\/)\S+/i;

const DECIMAL_PAIR = /^\(?([-+]?\d+\.\d+)°?\s*[,;\s]\s*([-+]?\d+\.\d+)°?\)?$/;
const DECIMAL_COMMA_PAIR = /^\(?([-+]?\d+,\d+)°?(?:[,;]?\s+|;)([-+]?\d+,\d+)°?\)?$/;
const ANGLE = String.raw`\d+(?:[.,]\d+)?\s*°?\s*(?:\d+(?:[.,]\d+)?\s*['′’]\s*)?(?:\d+(?:[.,]\d+)?\s*(?:["″”]|'')\s*)?`;
const COMPASS_PAIR = new RegExp(
  String.raw`(?:^|[(/=])(${ANGLE})([NS])[\s,;+]*(${ANGLE})([EW])\b`,
  'i',
);
/** A third character after the plus sign refines the 14 m cell, which a pin does not need. */
const PLUS_CODE =
  /\b((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})[2-9CFGHJMPQRVWX]{0,5}\b/i;

function parseNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Converts degrees with optional minutes and seconds, such as 53°48'01.1". */
function parseAngle(text: string, direction: string): number {
  const parts = text.match(/\d+(?:[.,]\d+)?/g) ?? [];
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(parseNumber);
  if (minutes >= 60 || seconds >= 60) return NaN;
  return (degrees + minutes / 60 + seconds / 3600) * (/[SW]/i.test(direction) ? -1 : 1);
}

function parseCompassPair(text: string): Coordinates | null {
  const [, lat, latDirection, lng, lngDirection] = COMPASS_PAIR.exec(text) ?? [];
  if (!lat || !latDirection || !lng || !lngDirection) return null;
  return { lat: parseAngle(lat, latDirection), lng: parseAngle(lng, lngDirection) };
}

function parseDecimalPair(text: string): Coordinates | null {
  const [, lat, lng] = DECIMAL_PAIR.exec(text) ?? DECIMAL_COMMA_PAIR.exec(text) ?? [];
  return lat && lng ? { lat: parseNumber(lat), lng: parseNumber(lng) } : null;
}

function parsePlusCode(text: string, referencePoint: Coordinates | null): Coordinates | null {
  const code = PLUS_CODE.exec(text)?.[1]?.toUpperCase();
  if (code === undefined) return null;
  const isFullCode = code.indexOf('+') === 8;
  const fullCode = isFullCode
    ? code
    : referencePoint &&
      expand(code, { latitude: referencePoint.lat, longitude: referencePoint.lng });
  const area = fullCode === null ? null : decode(fullCode);
  return area && { lat: area.latitude, lng: area.longitude };
}

/** Decodes ASCII and the degree sign only: `decodeURIComponent` throws on a truncated link. */
function decodeLink(link: string): string {
  return link.replace(/%C2%B0|%[2-7][\dA-F]/gi, (escape) => decodeURIComponent(escape));
}

function parseLink(link: string, referencePoint: Coordinates | null): Coordinates | null {
  for (const pattern of LINK_PATTERNS) {
    const groups = pattern.exec(link)?.groups;
    const position = groups && { lat: Number(groups.lat), lng: Number(groups.lng) };
    // A geo URI that searches by name has 0,0 in place of a position.
    if (position && (position.lat !== 0 || position.lng !== 0)) return position;
  }
  // In other parts of a link, a random id could be read as a plus code.
  const plusCodeText = /(?:plus\.codes\/|\/place\/|[?&](?:q|query)=)([\dA-Z]+\+[\dA-Z]+)/i.exec(
    link,
  );
  return parseCompassPair(link) ?? parsePlusCode(plusCodeText?.[1] ?? '', referencePoint);
}

/** Tells whether `text` contains a web link or a geo URI. */
export function containsLink(text: string): boolean {
  return LINK.test(text.slice(0, MAX_MAP_LOCATION_LENGTH));
}

/**
 * Reads pasted coordinates, a plus code or a maps link, without any request. A short plus code is
 * completed from `referencePoint`. Returns null if `text` holds no position, as a shortened link.
 */
export function parseMapLocation(
  text: string,
  referencePoint: Coordinates | null = null,
): Coordinates | null {
  if (text.length > MAX_MAP_LOCATION_LENGTH) return null;
  // Phones copy a minus sign or a dash for "-", and add invisible direction marks.
  const plainText = text
    .replace(/[−–]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const link = LINK.exec(plainText)?.[0];
  const position = link
    ? parseLink(decodeLink(link), referencePoint)
    : (parseDecimalPair(plainText) ??
      parseCompassPair(plainText) ??
      parsePlusCode(plainText, referencePoint));
  return coordinatesSchema.safeParse(position).data ?? null;
}
