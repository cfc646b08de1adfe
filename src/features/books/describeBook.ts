import { type Book, NO_BREAK_SPACE, type Series } from '@inkgrove/domain';

export function formatBookYear(year: number): string {
  return year < 0 ? `${-year} BCE` : String(year);
}

/** Returns the author and, where it is known, the year: "Homer · 700 BCE". */
export function describeBook({ author, year }: Pick<Book, 'author' | 'year'>): string {
  if (year === null) {
    return author;
  }
  return `${author} · ${formatBookYear(year)}`;
}

/** Returns "The Empyrean · Book 2", or only the name of an unnumbered series. */
export function describeSeries({ name, number }: Series): string {
  return number === null ? name : `${name} · Book${NO_BREAK_SPACE}${number}`;
}
