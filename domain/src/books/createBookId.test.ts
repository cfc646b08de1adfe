import { createBookId } from './createBookId';

// The expected ids come from Python's uuid.uuid5.
test.each([
  ['Dune', 'Frank Herbert', '67ccbc96-fbd2-5e7b-8b54-b2766c289472'],
  ['こころ', '夏目漱石', '5114a197-251a-591a-a2fc-589b7d01dd7e'],
])('the id of %s is the UUID v5 of its key', (title, author, expectedId) => {
  expect(createBookId(title, author)).toBe(expectedId);
});

test('case, punctuation and spacing do not change an id', () => {
  expect(createBookId('THE  HOBBIT!', 'J R R Tolkien')).toBe(
    createBookId('The Hobbit', 'J.R.R. Tolkien'),
  );
});

test('only the first author counts', () => {
  expect(createBookId('Good Omens', 'Terry Pratchett, Neil Gaiman')).toBe(
    createBookId('Good Omens', 'Terry Pratchett'),
  );
});

test.each([
  ['Saga, Vol. 1', 'Saga, Vol. 2'],
  ['March: Book One', 'March: Book Two'],
  ['Programming in C', 'Programming in C++'],
  ['Programming in C', 'Programming in C#'],
  ['かき', 'かぎ'],
  ['दिन', 'दान'],
  ['?', '!'],
])('%s and %s by one author have different ids', (firstTitle, secondTitle) => {
  expect(createBookId(firstTitle, 'Ana Reyes')).not.toBe(createBookId(secondTitle, 'Ana Reyes'));
});
