/** The headers that name each column, by preference. An Inkgrove export writes the first. */
export const COLUMN_HEADERS = {
  title: ['Title'],
  author: ['Author', 'Authors'],
  shelf: ['Read Status', 'Exclusive Shelf', 'Status', 'Shelf'],
  rating: ['My Rating', 'Star Rating', 'Rating'],
  review: ['My Review', 'Review'],
  hasSpoilers: ['Spoiler'],
  finishedAt: ['Date Read', 'Last Date Read', 'Date Finished'],
  startedAt: ['Date Started'],
  readRanges: ['Earlier Reads', 'Dates Read'],
  readCount: ['Read Count'],
  totalPages: ['Number of Pages', 'Pages'],
  currentPage: ['Current Page'],
  percent: ['Percent Read'],
  year: ['Original Publication Year', 'Year'],
  series: ['Series'],
  isbn13: ['ISBN13', 'ISBN/UID'],
  isbn10: ['ISBN', 'ISBN10'],
  addedAt: ['Date Added'],
  isPrivate: ['Private'],
  genre: ['Inkgrove Genre'],
  bookId: ['Inkgrove Book Id'],
  bookSource: ['Inkgrove Book Source'],
  bookPages: ['Inkgrove Book Pages'],
  hasCover: ['Inkgrove Cover'],
} as const;

export type Column = keyof typeof COLUMN_HEADERS;

export const COLUMNS = Object.keys(COLUMN_HEADERS) as Column[];
