const SMALL_NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES_BY_WORD = new Map([
  ...SMALL_NUMBER_WORDS.split(' ').map((word, index) => [word, index] as const),
  ...TENS_WORDS.split(' ').map((word, index) => [word, 20 + 10 * index] as const),
]);

const UNIT = 'one|two|three|four|five|six|seven|eight|nine';
const BELOW_HUNDRED = `(?:${TENS_WORDS.replace(/ /g, '|')})(?: (?:${UNIT}))?|${SMALL_NUMBER_WORDS.replace(/ /g, '|')}`;
const NUMBER_PHRASE = new RegExp(
  `\\b(?:(?:(?:${BELOW_HUNDRED}|a) )?(?:hundred|thousand)(?: (?:and )?(?:${BELOW_HUNDRED}))?|${BELOW_HUNDRED})\\b`,
  'g',
);
/** Normalization turns "20,000" into "20 000". */
const THOUSANDS_SEPARATOR = /(\d) (?=000\b)/g;

function addNumberWord(total: number, word: string): number {
  if (word === 'hundred' || word === 'thousand') {
    return (total || 1) * (word === 'hundred' ? 100 : 1000);
  }
  return total + (VALUES_BY_WORD.get(word) ?? 0);
}

/** Writes the English numbers in `normalizedText` as digits: "one hundred years" gives "100 years". */
export function convertNumberWords(normalizedText: string): string {
  return normalizedText
    .replace(THOUSANDS_SEPARATOR, '$1')
    .replace(NUMBER_PHRASE, (phrase) => String(phrase.split(' ').reduce(addNumberWord, 0)));
}
