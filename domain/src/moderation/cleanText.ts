/** Characters that draw nothing. U+2800 is the blank Braille pattern. */
const INVISIBLE_CHARACTER = /[\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/u;
const VISIBLE_CHARACTER = /[^\p{Default_Ignorable_Code_Point}\p{Cc}\u2800\s]/u;
const INVISIBLE_CHARACTERS = new RegExp(INVISIBLE_CHARACTER, 'gu');
/** Joiners, variation selectors and flag tags, which emoji and scripts such as Persian need. */
const SHAPING_CHARACTER = /\p{Join_Control}|\p{Variation_Selector}|[\u{e0020}-\u{e007f}]/u;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

function replaceInvisibleCharacter(character: string, index: number, text: string): string {
  if (character === '\n' || character === '\t') {
    return character;
  }
  // After a Latin letter a shaping character has no use, except to split a word for the filter.
  const isShaping = SHAPING_CHARACTER.test(character) && /[^a-z\s]/i.test(text[index - 1] ?? '');
  return isShaping ? character : '';
}

/**
 * Removes invisible and direction-changing characters, collapses consecutive blank lines into one,
 * and trims. Returns '' when nothing visible remains.
 */
export function cleanText(text: string): string {
  if (!VISIBLE_CHARACTER.test(text)) {
    return '';
  }
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(INVISIBLE_CHARACTERS, replaceInvisibleCharacter)
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** `cleanText` for a title or name: each run of white space also becomes one space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

/** A link with such a character is refused, since removing it would change the address. */
export function containsInvisibleCharacter(text: string): boolean {
  return INVISIBLE_CHARACTER.test(text);
}
