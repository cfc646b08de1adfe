import { type Genre, MAX_TOTAL_PAGES } from '@inkgrove/domain';
import { z } from 'zod';

/** The first genre that a subject names is the book's, so specific genres come first. */
const SUBJECT_PATTERNS: [Genre | 'erotica', RegExp][] = [
  ['erotica', /erotic/],
  ['graphic-novels', /graphic novel|comic books|manga/],
  ['young-adult', /young adult/],
  ['science-fiction', /science fiction/],
  ['fantasy', /fantasy/],
  ['horror', /horror/],
  ['mystery', /mystery|detective/],
  ['thriller', /thriller|suspense/],
  ['romance', /romance|love stories/],
  ['historical-fiction', /historical fiction|fiction, historical/],
  ['poetry', /^poetry/],
  ['biography', /^(auto)?biography/],
  ['self-help', /self-help/],
  ['literary-fiction', /literary fiction|fiction, literary/],
];

/** Records are edited by volunteers, so an invalid optional field is ignored. */
const textListSchema = z.array(z.string()).catch([]);
const keySchema = z.string().or(z.object({ key: z.string() }).transform(({ key }) => key));
/** Dates are free text, such as "March 4, 1965". */
const yearSchema = z
  .string()
  .catch('')
  .transform((text) => /\b\d{4}\b/.exec(text)?.[0] ?? '');

export const authorSchema = z.object({ key: z.string(), name: z.string() });

export const workSchema = z
  .object({
    key: z.string(),
    title: z.string(),
    authors: z.tuple([z.object({ author: keySchema })]).rest(z.unknown()),
    first_publish_date: yearSchema,
    subjects: textListSchema,
  })
  .transform(({ key, title, authors, first_publish_date, subjects }) => ({
    key,
    title,
    authorKey: authors[0].author,
    year: first_publish_date,
    genres: SUBJECT_PATTERNS.filter(([, pattern]) =>
      subjects.some((subject) => pattern.test(subject.toLowerCase())),
    ).map(([genre]) => genre),
  }));
export type Work = z.infer<typeof workSchema>;

export const editionSchema = z.object({
  isbn_13: textListSchema,
  isbn_10: textListSchema,
  number_of_pages: z.number().int().min(1).max(MAX_TOTAL_PAGES).nullable().catch(null),
});
export type Edition = z.infer<typeof editionSchema>;

/** Returns a row in the columns of a book list. Its page count is the median of the editions. */
export function createBookCells(
  work: Work,
  author: string,
  editions: Edition[],
): Record<string, string> {
  const pageCounts = editions
    .flatMap(({ number_of_pages }) => number_of_pages ?? [])
    .sort((first, second) => first - second);
  return {
    title: work.title,
    author,
    year: work.year,
    pages: String(pageCounts[Math.floor(pageCounts.length / 2)] ?? ''),
    genres: work.genres.join('|'),
    isbns: editions.flatMap(({ isbn_13, isbn_10 }) => [...isbn_13, ...isbn_10]).join('|'),
  };
}
