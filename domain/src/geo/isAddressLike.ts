import { normalizeSearchText } from '../search';

function listAlternatives(words: string): string {
  return `(?:${words.trim().split(/\s+/).join('|')})`;
}

function createWordPattern(words: string): RegExp {
  return new RegExp(`(?:^| )${listAlternatives(words)}(?= |$)`);
}

// Unless noted, patterns apply to normalized text: lower case, without diacritics or punctuation.

/** Follows the street's name, as in "High Street" or "Istiklal Caddesi". */
const STREET_SUFFIX = listAlternatives(`
  street st road rd avenue ave lane ln drive dr boulevard blvd crescent close highway
  cadde caddesi cad cd sokak sokagi sok sk bulvari marg
`);
/** Names a street after a house number, but without one often a venue: "Russell Square". */
const AMBIGUOUS_STREET_SUFFIX = listAlternatives(`
  grove way place pl court ct terrace square sq row gardens broadway mews hill rise walk view
  green parade circle parkway trail vale wharf quay end croft heights
`);
const STREET_PREFIX = listAlternatives(`
  rue chemin impasse avenue boulevard calle carrera carrer avenida rua travessa via viale ulica
  улица ул проспект jalan
`);
const COMPOUND_STREET = `[a-z]*${listAlternatives(
  'strasse str gasse allee straat gracht gatan vagen katu vej weg',
)}`;
const HOUSE_NUMBER = '(?:(?:no|number) )?\\d+[a-z]?(?: \\d+[a-z]?)?';

const LEADING_HOUSE_NUMBER = new RegExp(
  `^${HOUSE_NUMBER} (?:[a-z0-9]+ ){1,3}(?:${STREET_SUFFIX}|${AMBIGUOUS_STREET_SUFFIX})(?= |$)(.*)`,
);
/** One word and a suffix is only a street. With a word before it, a venue is named as well. */
const STREET_ONLY = new RegExp(
  `^(?:${HOUSE_NUMBER} )?(?:(?:old |new |upper |lower |great |north |south |east |west )?\\S+ ` +
    `${STREET_SUFFIX}(?: ${HOUSE_NUMBER})?$|${STREET_PREFIX} |(?:\\S+ )?${COMPOUND_STREET}(?: \\d|$))`,
);
const NEIGHBOURHOOD_WORD = createWordPattern('mahallesi mah');
const DWELLING = createWordPattern(`
  (?:apartment|apt|flat|daire|wohnung|piso|кв)\\s\\d+[a-z]? apartmani
  (?:my|our)\\s(?:home|house|place|flat|apartment|room|garden|backyard)
  [a-z]+s\\s(?:home|flat|apartment)$ ^(?:at\\s)?home$ zuhause evim evimiz chez\\smoi mi\\scasa$
`);
/** Applies to the typed text: only the apostrophe tells "Sarah's house" from "Friends House". */
const POSSESSIVE_DWELLING =
  /(?:['’]s|s['’]) (?:house|place|home|flat|apartment|condo|dorm|backyard|living room)\b/i;
const PUBLIC_VENUE_WORD = createWordPattern(`
  library librar[a-z]+ librer[a-z]+ livraria [a-z]*bibliot[a-z]+ kutuphane[a-z]* kitabevi
  books? bookshop bookstore buchhandlung cafe caffe kafe coffee kahve[a-z]* tea bakery restaurant
  pub inn bar hotel museum muse[eou] muze[a-z]* gallery theatre theater centre center hall market
  station university college school park$ parki parc parque gardens?$
`);
const JAPANESE_BLOCK_NUMBER = /丁目|番地/;

/**
 * Tells whether a name that a host typed reads as a street address or a home. A street beside the
 * name of a venue, as in "Baker Street Library" or "Costa, High Street", does not count.
 */
export function isAddressLike(name: string): boolean {
  const text = normalizeSearchText(name);
  if (DWELLING.test(text) || JAPANESE_BLOCK_NUMBER.test(text)) return true;

  // A venue word counts only after the street, because of addresses such as "40 Museum Street".
  const textAfterStreet = LEADING_HOUSE_NUMBER.exec(text)?.[1];
  if (textAfterStreet !== undefined) return !PUBLIC_VENUE_WORD.test(textAfterStreet);
  if (PUBLIC_VENUE_WORD.test(text)) return false;

  const [firstPart = ''] = name.split(',');
  return (
    POSSESSIVE_DWELLING.test(name) ||
    NEIGHBOURHOOD_WORD.test(text) ||
    STREET_ONLY.test(normalizeSearchText(firstPart))
  );
}
