import { compareBooks, listBookMatchKeys } from './compareBooks';

const AUTHOR = 'Ana Reyes';

const SAME_TITLES = [
  ['Saga, Vol. 2', 'Saga, Volume 2'],
  ['Saga, Vol. 2', 'Saga #2'],
  ['Saga, Vol. 2', 'Saga (Saga, #2)'],
  ['Saga, Vol. 2', 'Saga, Volume 2 (Saga, #7-12)'],
  ['Heartstopper: Volume Two', 'Heartstopper Vol. II'],
  ['Death Note, Vol. 1: Boredom', 'Death Note, Volume 01'],
  ['Demon Slayer: Kimetsu no Yaiba, Vol. 3', 'Demon Slayer Vol 3'],
  ['The Well of Ascension', 'Mistborn: The Well of Ascension (Mistborn, #2)'],
  ["The Doll's House", "The Sandman, Vol. 2: The Doll's House"],
  ['The Way of Kings', 'The Way of Kings (The Stormlight Archive)'],
  ['The Way of Kings', 'The Way of Kings: Book One of the Stormlight Archive'],
  ['Dune', 'Dune (Dune, #1)'],
  ['Frankenstein', 'Frankenstein: The 1818 Text'],
  ['Emma', 'Emma (Penguin Classics) [Paperback]'],
  ['The Alchemist', 'Alchemist, 25th Anniversary Edition'],
  ['Circe', 'Circe: A Novel'],
  ['Still Life', 'Still Life: A Chief Inspector Gamache Novel'],
  ['Good Omens', 'Good Omens: The Nice and Accurate Prophecies of Agnes Nutter, Witch'],
  ['Babel', 'Babel, or the Necessity of Violence: An Arcane History of the Oxford Translators'],
  ['Sapiens', 'Sapiens: A Brief History of Humankind'],
  ['Slaughterhouse-Five', 'Slaughterhouse 5'],
  ['One Hundred Years of Solitude', '100 Years of Solitude'],
  ['Moss & Lantern', 'moss and lantern'],
];

const UNSURE_TITLES = [
  ['Mistborn', 'Mistborn: Secret History'],
  ['Bridget Jones', 'Bridget Jones: The Edge of Reason'],
  ['Saga', 'Saga, Vol. 1'],
  ['Saga: Book One', 'Saga, Vol. 1'],
  ['Slough House', 'Slough House (Slough House, #7)'],
  [
    'The Hunger Games (The Hunger Games, #1)',
    'The Hunger Games: The Ballad of Songbirds and Snakes',
  ],
];

const SAME_AUTHORS = [
  ['Terry Pratchett', 'Neil Gaiman, Terry Pratchett'],
  ['Neil Gaiman', 'Terry Pratchett & Neil Gaiman'],
  ['Brian K. Vaughan', 'Brian Vaughan'],
  ['Mary Shelley', 'Mary Wollstonecraft Shelley'],
  ['R.F. Kuang', 'Rebecca F. Kuang'],
  ['J. R. R. Tolkien', 'Tolkien, J.R.R.'],
  ['J R R Tolkien', 'tolkien'],
  ['Ursula K. Le Guin', 'Ursula LeGuin'],
  ['Liu Cixin', 'Cixin Liu'],
  ['Kurt Vonnegut', 'Kurt Vonnegut Jr.'],
  ['Homer', 'Homer, Emily Wilson (Translator)'],
  ['夏目漱石', '夏目 漱石'],
];

const describeTitle = (title: string) => ({ title, author: AUTHOR });
const describeAuthor = (author: string) => ({ title: 'Salt', author });

test.each(SAME_TITLES)('%j and %j are the same book', (first, second) => {
  expect(compareBooks(describeTitle(first), describeTitle(second))).toBe('same');
  expect(compareBooks(describeTitle(second), describeTitle(first))).toBe('same');
});

test.each(UNSURE_TITLES)('%j and %j may be the same book', (first, second) => {
  expect(compareBooks(describeTitle(first), describeTitle(second))).toBe('unsure');
});

test.each([
  ['Saga, Vol. 2', 'Saga, Vol. 3'],
  ['Saga', 'Saga, Vol. 2'],
  ['Saga, Vol. 1', 'Saga, Vol. 1-3'],
  ['Dune (Dune, #1)', 'Dune (Dune, #2)'],
  ['Dune', 'Dune Messiah'],
  ['Brave New World', 'Brave New World Revisited'],
  ['Ready Player One', 'Ready Player Two'],
  ['Persepolis', 'Persepolis 2: The Story of a Return'],
  ['Batman: Year One', 'Batman: The Dark Knight Returns'],
  ['Batman: The Long Halloween', 'Batman: Dark Victory'],
  ['Mistborn (Mistborn, #1)', 'Mistborn: Secret History (Mistborn, #3.5)'],
  ['Sapiens', 'Sapiens: A Graphic History, Volume 1'],
  ['Kindred', 'Kindred (Graphic Novel)'],
  ['Kindred', 'Kindred: A Graphic Novel Adaptation'],
  ['Becoming', 'Becoming: Adapted for Young Readers'],
  ['Wool', 'Wool: Omnibus Edition'],
  ['The Hunger Games', 'The Hunger Games: The Official Illustrated Movie Companion'],
  ['The Hunger Games', 'The Hunger Games Trilogy Boxset (The Hunger Games, #1-3)'],
  ['Berserk, Vol. 1', 'Berserk: Deluxe Edition, Vol. 1'],
  ['The Way of Kings', 'The Way of Kings (Part 2)'],
  ['The Way of Kings', 'The Way of Kings (1 of 5) [Dramatized Adaptation]'],
  ['Programming in C', 'Programming in C++'],
  ['?', '!'],
])('%j and %j are different books', (first, second) => {
  expect(compareBooks(describeTitle(first), describeTitle(second))).toBe('different');
});

test.each(SAME_AUTHORS)('%j and %j are the same author', (first, second) => {
  expect(compareBooks(describeAuthor(first), describeAuthor(second))).toBe('same');
});

test.each([
  ['Frank Herbert', 'Brian Herbert', 'unsure'],
  ['Fyodor Dostoevsky', 'Fyodor Dostoyevsky', 'unsure'],
  ['Stephen King', 'Stephen Fry', 'different'],
])('one title by %j and by %j is %s', (first, second, expectedResult) => {
  expect(compareBooks(describeAuthor(first), describeAuthor(second))).toBe(expectedResult);
});

test('a short subtitle of a nonfiction book is descriptive', () => {
  const book = { ...describeTitle('Cleopatra'), genre: 'biography' as const };

  expect(compareBooks(book, describeTitle('Cleopatra: Last Queen'))).toBe('same');
});

test.each([
  [AUTHOR, 'same'],
  ['Edith Marrow', 'different'],
])('a shared ISBN under another title by %s is %s', (author, expectedResult) => {
  const isbns = ['9780439023481'];

  expect(compareBooks({ ...describeTitle('Salt'), isbns }, { title: 'Tuz', author, isbns })).toBe(
    expectedResult,
  );
});

test.each([
  ...[...SAME_TITLES, ...UNSURE_TITLES].map((titles) => titles.map(describeTitle)),
  ...SAME_AUTHORS.map((authors) => authors.map(describeAuthor)),
])('%j and %j share a match key', (first, second) => {
  const firstKeys = listBookMatchKeys(first);

  expect(listBookMatchKeys(second).some((key) => firstKeys.includes(key))).toBe(true);
});
