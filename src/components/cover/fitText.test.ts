import { fitText } from './fitText';

const BOX = { width: 81, height: 47, maxFontSize: 18, minFontSize: 5 };

test('fitText uses the maximum font size for a short title', () => {
  expect(fitText('Dune', BOX)).toEqual({ lines: ['Dune'], fontSize: 18 });
});

test('fitText reduces the font size until the longest word fits one line', () => {
  expect(fitText('Frankenstein', BOX)).toEqual({ lines: ['Frankenstein'], fontSize: 11.5 });
});

test('fitText wraps between words', () => {
  expect(fitText('Pride and Prejudice', BOX).lines).toEqual(['Pride and', 'Prejudice']);
});

test('fitText wraps after a hyphen', () => {
  expect(fitText('Slaughterhouse-Five', BOX).lines).toEqual(['Slaughterhouse-', 'Five']);
});

test('fitText keeps every word of a 120-character title', () => {
  const title =
    'The Life and Strange Surprizing Adventures of Robinson Crusoe of York, Mariner, Who Lived Eight and Twenty Years at Sea.';

  expect(title).toHaveLength(120);
  expect(fitText(title, BOX).lines.join(' ')).toBe(title);
});

test('fitText keeps Cyrillic words whole', () => {
  expect(fitText('Преступление и наказание', BOX).lines).toEqual(['Преступление', 'и наказание']);
});

test('fitText wraps Japanese after a particle and keeps a katakana word whole', () => {
  expect(fitText('ノルウェイの森', BOX).lines).toEqual(['ノルウェイの', '森']);
});

test('fitText ends with an ellipsis when the lines exceed the height at the minimum size', () => {
  const { lines } = fitText('Wuthering Heights '.repeat(16), BOX);

  expect(lines).toHaveLength(8);
  expect(lines[7]).toMatch(/…$/);
});

test('fitText truncates a word that exceeds the width at the minimum size', () => {
  expect(fitText('W'.repeat(300), BOX).lines).toEqual([expect.stringMatching(/^W{13,14}…$/)]);
});

test('fitText returns no lines for blank text', () => {
  expect(fitText('  ', BOX).lines).toEqual([]);
});
