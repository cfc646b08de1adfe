import path from 'node:path';

import { type Catalog, createCatalog, GENRES } from '@inkgrove/domain';

import { readBaseRecords } from './readBaseRecords';

const LOAD_TIMEOUT_MS = 60_000;

let catalog: Catalog;

beforeAll(async () => {
  catalog = await createCatalog(readBaseRecords(path.join(__dirname, '../../data/books.csv')));
}, LOAD_TIMEOUT_MS);

test('the list has at least 3,000 books', () => {
  expect(catalog.books.length).toBeGreaterThanOrEqual(3000);
});

test('at least 500 books are from 2018 on', () => {
  expect(
    catalog.books.filter(({ year }) => year !== null && year >= 2018).length,
  ).toBeGreaterThanOrEqual(500);
});

test.each(GENRES)('the genre %s has at least 50 books', (genre) => {
  expect(catalog.books.filter((book) => book.genre === genre).length).toBeGreaterThanOrEqual(50);
});

test('no book is a duplicate of another', () => {
  expect(
    catalog.books.filter((book) => catalog.findMatch(book.title, book.author) !== book),
  ).toEqual([]);
});

test.each([
  ['bronte', 'Jane Eyre'],
  ['hitchhikers guide', "The Hitchhiker's Guide to the Galaxy"],
  ['hitchhiker’s', "The Hitchhiker's Guide to the Galaxy"],
  ['jrr tolkien', 'The Hobbit'],
  ['j r r tolkien', 'The Hobbit'],
  ['harry poter', "Harry Potter and the Sorcerer's Stone"],
  ['harry potter 3', 'Harry Potter and the Prisoner of Azkaban'],
  ['percy jackson', 'The Lightning Thief'],
  ['kurk mantolu', 'Kürk Mantolu Madonna'],
  ['calikusu', 'Çalıkuşu'],
  ['nesbo', 'The Snowman'],
  ['stanislaw lem', 'Solaris'],
  ['das schloss', 'The Castle'],
  ['austen emma', 'Emma'],
  ['the h', 'The Hunger Games'],
  ['it', 'It'],
  ['ノルウェイ', 'Norwegian Wood'],
  ['गोदान', 'Godaan'],
])('searching for %j finds %j first', (query, expectedTitle) => {
  expect(catalog.search(query, 1)[0]?.title).toBe(expectedTitle);
});

test.each([
  ['Good Omens', 'Terry Pratchett, Neil Gaiman', 'Good Omens'],
  ['Northern Lights', 'Philip Pullman', 'The Golden Compass'],
  ['Adventures of Huckleberry Finn', 'Mark Twain', 'The Adventures of Huckleberry Finn'],
  ['Crime and Punishment', 'Fyodor Dostoyevsky', 'Crime and Punishment'],
  ['Circe: A Novel', 'Madeline Miller', 'Circe'],
  ['Quiet: The Power of Introverts', 'Susan Cain', 'Quiet'],
])('%j by %s matches %j', (title, author, expectedTitle) => {
  expect(catalog.findMatch(title, author)?.title).toBe(expectedTitle);
});

test.each([
  ['One Piece, Vol. 2', 'Eiichiro Oda'],
  ['Mistborn: Secret History', 'Brandon Sanderson'],
  ['Sapiens: A Graphic History, Volume 2', 'Yuval Noah Harari'],
  ['Dune', 'Ana Reyes'],
])('%j by %s matches no book', (title, author) => {
  expect(catalog.findMatch(title, author)).toBeNull();
});
