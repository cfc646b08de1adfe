/** The headers that name each column, by preference. An Inkgrove export writes the first. */
export const COLUMN_HEADERS = {
  title: ['Title'],
  author: ['Author', 'Authors', 'Primary Author', 'Author Text'],
  shelf: ['Read Status', 'Exclusive Shelf', 'Status', 'Shelf'],
  rating: ['My Rating', 'Star Rating', 'Rating'],
  review: ['My Review', 'Review', 'Review Content'],
  reviewTitle: ['Review Name'],
  hasSpoilers: ['Spoiler', 'Review CW'],
  finishedAt: ['Date Read', 'Last Date Read', 'Date Finished', 'Finish Date'],
  startedAt: ['Date Started', 'Start Date'],
  readRanges: ['Earlier Reads', 'Dates Read', 'Readings'],
  readCount: ['Read Count'],
  totalPages: ['Number of Pages', 'Pages', 'Page Count'],
  currentPage: ['Current Page'],
  percent: ['Percent Read'],
  year: ['Original Publication Year', 'Year', 'Publication Year'],
  series: ['Series'],
  isbn13: ['ISBN13', 'ISBN/UID', 'ISBNs'],
  isbn10: ['ISBN', 'ISBN10'],
  addedAt: ['Date Added', 'Entry Date', 'Shelf Date'],
  isPrivate: ['Private'],
  tags: ['Tags', 'Bookshelves'],
  collections: ['Collections'],
  format: ['Format', 'Binding', 'Book Format', 'Media'],
  isOwned: ['Owned?', 'Owned Copies'],
  notes: ['Private Notes', 'Notes', 'Private Comment'],
  comment: ['Comment'],
  isDeleted: ['Deleted'],
  genre: ['Inkgrove Genre'],
  bookId: ['Inkgrove Book Id'],
  bookSource: ['Inkgrove Book Source'],
  bookPages: ['Inkgrove Book Pages'],
  hasCover: ['Inkgrove Cover'],
  details: ['Inkgrove Details'],
  journalEntry: ['Inkgrove Journal Entry'],
} as const;

export type Column = keyof typeof COLUMN_HEADERS;

export const COLUMNS = Object.keys(COLUMN_HEADERS) as Column[];

export type RowCells = Partial<Record<Column, string>>;
