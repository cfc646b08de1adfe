import { cleanLine, cleanText, containsInvisibleCharacter } from './cleanText';

test.each(['\u200b', '\u2060', '\u3164', '\u2800', '\u200d\u200d', ' \u200b\n\ufe0f '])(
  'cleanText returns an empty string for %j',
  (text) => {
    expect(cleanText(text)).toBe('');
  },
);

test.each(['\u202e', '\u202b', '\u2067', '\u200f', '\u00ad', '\u200d', '\u0000'])(
  'cleanText removes %j from a word',
  (character) => {
    expect(cleanText(`Du${character}ne`)).toBe('Dune');
  },
);

test.each([
  '👩‍👩‍👧 ❤️ 1️⃣',
  '🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}',
  'می\u200cخواهم',
  'שלום עולם',
  'One\n\n  two',
])('cleanText keeps %j', (text) => {
  expect(cleanText(text)).toBe(text);
});

test.each(['\n', '\r\n', ' \n', '\u200b\n', '\u2028'])(
  'cleanText collapses 998 of %j into one blank line',
  (lineBreak) => {
    expect(cleanText(`a${lineBreak.repeat(998)}b`)).toBe('a\n\nb');
  },
);

test('cleanLine joins lines with one space', () => {
  expect(cleanLine(' The\n\nLeft \u202e\tHand ')).toBe('The Left Hand');
});

test.each([
  ['https://example.com/\u202egpj.exe', true],
  ['https://exam\u200bple.com', true],
  ['https://example.com/küche', false],
])('containsInvisibleCharacter for %j is %s', (text, expected) => {
  expect(containsInvisibleCharacter(text)).toBe(expected);
});
