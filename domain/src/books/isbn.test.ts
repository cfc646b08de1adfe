import { parseIsbn } from './isbn';

test.each([
  '9780439023481',
  '978-0-439-02348-1',
  '978 0 439 02348 1',
  'ISBN-13: 978‑0439023481',
  '0439023483',
  'isbn 0-439-02348-3',
  '="0439023483"',
])('%j is the ISBN 9780439023481', (text) => {
  expect(parseIsbn(text)).toBe('9780439023481');
});

test('an ISBN-10 can end in X', () => {
  expect(parseIsbn('080442957X')).toBe('9780804429573');
});

test.each(['', '9780439023482', '0439023484', '439023483', '9.78044E+12', 'B000000000', '1984'])(
  '%j is no ISBN',
  (text) => {
    expect(parseIsbn(text)).toBeNull();
  },
);
