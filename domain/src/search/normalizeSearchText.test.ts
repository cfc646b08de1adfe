import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['Charlotte Brontë', 'charlotte bronte'],
  ['İSTANBUL Kadıköy IŞIK', 'istanbul kadikoy isik'],
  ['Jo Nesbø', 'jo nesbo'],
  ['Stanisław ŁEM', 'stanislaw lem'],
  ['Das Schloß', 'das schloss'],
  ['Hitchhiker’s', 'hitchhikers'],
  ["Hitchhiker's", 'hitchhikers'],
  ['J.R.R. Tolkien', 'jrr tolkien'],
  ['J. R. R. Tolkien', 'jrr tolkien'],
  ['Philip K. Dick', 'philip k dick'],
  ['  Angels &  Demons!\n', 'angels and demons'],
  ['Reader-4821', 'reader 4821'],
  ['Мёртвые души', 'мертвые души'],
  ['１Ｑ８４', '1q84'],
  ['?! 📚', ''],
])('normalizeSearchText folds %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

test.each(['ねじまき鳥クロニクル', 'コンビニ人間', 'गुनाहों का देवता', '채식주의자'])(
  'normalizeSearchText leaves %s unchanged',
  (text) => {
    expect(normalizeSearchText(text)).toBe(text);
  },
);

test('normalizeSearchText composes decomposed Japanese text', () => {
  expect(normalizeSearchText('か\u3099')).toBe('が');
});
