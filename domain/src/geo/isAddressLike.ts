import { normalizeSearchText } from '../search';

function createWordPattern(words: string): RegExp {
  return new RegExp(`(?:^| )(?:${words.trim().split(/\s+/).join('|')})(?= |$)`);
}

// All patterns apply to normalized text: lower case, without diacritics or punctuation.
const STREET_WORD = createWordPattern(`
  street st$ road rd avenue ave lane ln drive dr$ boulevard blvd crescent close$ highway
  rue chemin impasse calle carrera carrer avenida rua travessa via viale ulica улица ул проспект
  cadde caddesi cad cd sokak sokagi sok sk bulvari mahallesi mah jalan marg
  [a-z]*(?:strasse|gasse|allee|straat|gracht|gatan|vagen|katu|vej|weg) [a-z]*str
`);
const DWELLING = createWordPattern(`
  (?:apartment|apt|flat|daire|wohnung|piso|кв)\\s\\d+[a-z]? apartmani
  (?:my|our)\\s(?:home|house|place|flat|apartment|room|garden|backyard)
  [a-z]+s\\s(?:home|flat|apartment)$ ^(?:at\\s)?home$ zuhause evim evimiz chez\\smoi mi\\scasa$
`);
const PUBLIC_VENUE_WORD = createWordPattern(`
  library librar[a-z]+ librer[a-z]+ livraria [a-z]*bibliot[a-z]+ kutuphane[a-z]* kitabevi
  books? bookshop bookstore buchhandlung cafe caffe kafe coffee kahve[a-z]* tea bakery restaurant
  museum muse[eou] muze[a-z]* gallery theatre theater centre center hall market station
  university college school park$ parki parc parque gardens?$
`);
const ENGLISH_HOUSE_NUMBER =
  /^\d+[a-z]? (?:[a-z0-9]+ ){1,3}(?:street|st|road|rd|avenue|ave|lane|drive|dr|way|place|court|terrace|square|row|gardens|broadway)\b/;
const JAPANESE_BLOCK_NUMBER = /丁目|番地/;

/**
 * Tells whether a name that a host typed reads as a street address or a home. A street in the name
 * of a public venue, as in "Baker Street Library", does not count.
 */
export function isAddressLike(name: string): boolean {
  const text = normalizeSearchText(name);
  if (
    [DWELLING, ENGLISH_HOUSE_NUMBER, JAPANESE_BLOCK_NUMBER].some((pattern) => pattern.test(text))
  ) {
    return true;
  }
  return STREET_WORD.test(text) && !PUBLIC_VENUE_WORD.test(text);
}
