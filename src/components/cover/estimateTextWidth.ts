/** Upper bounds of advance widths in em: Fraunces Bold for Latin, Inter Bold for Cyrillic. */
const WIDTH_CLASSES: readonly (readonly [characters: string, width: number])[] = [
  [" '’", 0.24],
  ['.,:;!ijlıł', 0.33],
  ['()-tfI', 0.43],
  ['1rszce7гтз', 0.55],
  ['Jvx?ay3gøo5авкхясьэелучбоп', 0.61],
  ['bqFSdkp2uLZ689hn4инрдц', 0.66],
  ['EY0CTPBVXAUАБВ', 0.76],
  ['GNROQDKфмыО', 0.83],
  ['Mm…&ÆœWМШЩЫЮЖ', 1.08],
];
const DEFAULT_WIDTH = 0.88;
const FULL_WIDTH = 1;
const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';

const CHARACTER_WIDTHS = new Map(
  WIDTH_CLASSES.flatMap(([characters, width]) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);

function getCharacterWidth(character: string): number {
  if (character >= FIRST_FULL_WIDTH_CHARACTER) {
    return FULL_WIDTH;
  }
  // An accented letter is as wide as its base letter.
  return (
    CHARACTER_WIDTHS.get(character) ??
    CHARACTER_WIDTHS.get(character.normalize('NFD').charAt(0)) ??
    DEFAULT_WIDTH
  );
}

/** Returns the width of `text` in em, without a native measurement pass. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);
}
