import { buildListEntry } from '../../../tests/support/factories';
import { journalEntrySchema } from '../journal/journalEntry';
import { createReviewNotes, mergeReviews } from './mergeReviews';

const buildReviewedEntry = (review: string) => buildListEntry({ userId: 'ana', review });

test('mergeReviews cuts nothing when both reviews exceed the limit together', () => {
  const [first, second] = [buildReviewedEntry('a'.repeat(19_999)), buildReviewedEntry('b')];

  expect(mergeReviews(first, second)).toEqual({});
});

test('createReviewNotes holds the whole text in valid notes, and splits no emoji', () => {
  const review = `${'a'.repeat(4998)}${'📚'.repeat(7000)}`;

  const notes = createReviewNotes(buildReviewedEntry('First'), buildReviewedEntry(review));

  expect(notes.map(({ text }) => text).join('')).toBe(review);
  expect(notes.map((note) => journalEntrySchema.parse(note))).toEqual(notes);
  expect(notes.every(({ text }) => text.endsWith('📚'))).toBe(true);
});

test('createReviewNotes returns none for a review that the merged entry holds', () => {
  expect(
    createReviewNotes(buildReviewedEntry('First\n\nSecond'), buildReviewedEntry('Second')),
  ).toEqual([]);
});
