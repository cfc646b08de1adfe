import { listHandleSearchKeys } from './handleSearch';

test.each([
  ['bob.bookworm', 'bookworm'],
  ['bob.bookworm', 'bob.book'],
  ['SachinKumar', 'kum'],
  ['reader_of42', '42'],
])('%s is found by %j', (handle, searchKey) => {
  expect(listHandleSearchKeys(handle)).toContain(searchKey);
});

test('the middle of a word is no key', () => {
  expect(listHandleSearchKeys('bob.bookworm')).not.toContain('worm');
});
