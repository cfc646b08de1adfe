import path from 'node:path';

import { createCatalog, GENRES } from '@inkgrove/domain';

import { readBaseRecords } from './readBaseRecords';

const records = readBaseRecords(path.join(__dirname, '../../data/books.csv'));
const books = records.map(({ book }) => book);
const catalog = createCatalog(records);

test('the list has at least 4,800 books', () => {
  expect(books.length).toBeGreaterThanOrEqual(4800);
});

test('at least 1,500 books are from 2018 on', () => {
  expect(books.filter(({ year }) => year !== null && year >= 2018).length).toBeGreaterThanOrEqual(
    1500,
  );
});

test.each(GENRES)('the genre %s has at least 50 books', (genre) => {
  expect(books.filter((book) => book.genre === genre).length).toBeGreaterThanOrEqual(50);
});

test('no series skips a position', () => {
  const positions = new Set(books.map(({ series }) => `${series?.name} #${series?.number}`));

  const gaps = books
    .flatMap(({ series }) =>
      series?.number && series.number >= 2
        ? `${series.name} #${Math.floor(series.number) - 1}`
        : [],
    )
    .filter((position) => !positions.has(position));

  expect(gaps).toEqual([]);
});

test('no book is a duplicate of another', () => {
  expect(
    books.filter((book) => catalog.findMatch(book.title, book.author)?.id !== book.id),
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
  ['dune by frank herbert', 'Dune'],
  ['dune by frank herbet', 'Dune'],
  ['slough house by mick herron', 'Slough House'],
  ['the dune', 'Dune'],
  ['the hunger games book', 'The Hunger Games'],
  ['harry potter book 3', 'Harry Potter and the Prisoner of Azkaban'],
  ['harry potter book three', 'Harry Potter and the Prisoner of Azkaban'],
  ['saga volume 2', 'Saga, Vol. 2'],
  ['catcher and the rye', 'The Catcher in the Rye'],
  ['slaughterhouse 5', 'Slaughterhouse-Five'],
  ['100 years of solitude', 'One Hundred Years of Solitude'],
  ['hundred years of solitude', 'One Hundred Years of Solitude'],
  ['seven habits', 'The 7 Habits of Highly Effective People'],
  ['catch twenty two', 'Catch-22'],
  ['acotar', 'A Court of Thorns and Roses'],
  ['acotar 2', 'A Court of Mist and Fury'],
  ['acomaf', 'A Court of Mist and Fury'],
  ['lotr', 'The Lord of the Rings'],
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
  ['One Piece, Vol. 999', 'Eiichiro Oda'],
  ['Mistborn: Secret History', 'Brandon Sanderson'],
  ['Sapiens: A Graphic History, Volume 2', 'Yuval Noah Harari'],
  ['Dune', 'Ana Reyes'],
])('%j by %s matches no book', (title, author) => {
  expect(catalog.findMatch(title, author)).toBeNull();
});

test('a series is listed in reading order, under another spelling of its name', () => {
  expect(catalog.listSeriesBooks('Empyrean series').map(({ title }) => title)).toEqual([
    'Fourth Wing',
    'Iron Flame',
    'Onyx Storm',
  ]);
});

test('an author’s books include those written with another', () => {
  expect(catalog.listAuthorBooks('Neil Gaiman').map(({ title }) => title)).toContain('Good Omens');
});

test('a genre lists its best-known books', () => {
  expect(catalog.listGenreBooks('science-fiction', 2).map(({ title }) => title)).toEqual([
    'Project Hail Mary',
    'Dune',
  ]);
});
