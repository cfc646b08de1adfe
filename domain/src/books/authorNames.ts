import { normalizeSearchText } from '../search/normalizeSearchText';

/** One person's normalized name, as words in the order written. */
export type AuthorName = string[];

export type BookSimilarity = 'same' | 'unsure' | 'different';

/** An anthology can list hundreds. */
const MAX_AUTHOR_COUNT = 4;
const MIN_TRANSLITERATED_LENGTH = 6;
const TRANSLITERATED_PREFIX_LENGTH = 4;

const AUTHOR_SEPARATOR = /[;|&/]| and | with /i;
const ROLE_NOTE = /\([^()]*\)/g;
const HONORIFIC = /,? \b(jr|sr|ii|iii|ph\.?d|m\.?d)\b\.?|^(sir|dame|dr|prof)\b\.? /gi;
/** Sources disagree on the space after a particle: "Le Guin" and "LeGuin". */
const SURNAME_PARTICLE = /\b(le|la|de|del|di|du|da|van|von|der|mc|mac|st|o) (?=\S{2,}$)/g;
const INVERTED_NAME = /^((?:(?:le|la|de|du|van|von) )?[^\s,]+), *([^,]+)$/i;

function parseAuthorName(name: string): AuthorName {
  const text = normalizeSearchText(name) || name.trim();
  return text.replace(SURNAME_PARTICLE, '$1').split(' ').filter(Boolean);
}

/** A comma separates two people, or a one-word surname from its given names: "Austen, Jane". */
function splitAtCommas(text: string): string[] {
  const [, surname, givenNames] = INVERTED_NAME.exec(text.trim()) ?? [];
  return surname === undefined ? text.split(',') : [`${givenNames} ${surname}`, surname];
}

export function parseAuthorNames(author: string): AuthorName[] {
  return author
    .replace(ROLE_NOTE, '')
    .replace(HONORIFIC, '')
    .split(AUTHOR_SEPARATOR)
    .flatMap(splitAtCommas)
    .map(parseAuthorName)
    .filter((name) => name.length > 0)
    .slice(0, MAX_AUTHOR_COUNT);
}

/** "Mary" agrees with "M.", and "Rebecca" with "R.F.", which normalization joins to "rf". */
function areGivenNamesCompatible(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  const areInitials = shorter.length <= 2 || !/[aeiouy]/.test(shorter);
  return longer.startsWith(shorter) || (areInitials && shorter[0] === longer[0]);
}

function areSurnamesSimilar(first: string, second: string): boolean {
  return (
    Math.min(first.length, second.length) >= MIN_TRANSLITERATED_LENGTH &&
    first.startsWith(second.slice(0, TRANSLITERATED_PREFIX_LENGTH))
  );
}

function compareAuthorNames(first: AuthorName, second: AuthorName): BookSimilarity {
  const isRespelled =
    first.join('') === second.join('') || [...first].sort().join() === [...second].sort().join();
  if (isRespelled) {
    return 'same';
  }
  const [firstSurname = '', secondSurname = ''] = [first.at(-1), second.at(-1)];
  const hasCompatibleGivenNames =
    first.length === 1 ||
    second.length === 1 ||
    areGivenNamesCompatible(first[0] ?? '', second[0] ?? '');
  if (firstSurname === secondSurname) {
    return hasCompatibleGivenNames ? 'same' : 'unsure';
  }
  // "Dostoevsky" and "Dostoyevsky"; "Carlos Ruiz" and "Carlos Ruiz Zafón".
  const hasRelatedSurname =
    areSurnamesSimilar(firstSurname, secondSurname) ||
    first.includes(secondSurname) ||
    second.includes(firstSurname);
  return hasCompatibleGivenNames && hasRelatedSurname ? 'unsure' : 'different';
}

/** One shared person is enough: sources differ in which co-authors they list, and in what order. */
export function compareAuthors(first: AuthorName[], second: AuthorName[]): BookSimilarity {
  const results = first.flatMap((name) => second.map((other) => compareAuthorNames(name, other)));
  return (['same', 'unsure'] as const).find((result) => results.includes(result)) ?? 'different';
}
