export { createCustomBook } from './createCustomBook';
export { getBookStatistics } from './getBookStatistics';
export { mergeBooks } from './mergeBooks';
export { onBookWritten } from './onBookWritten';
export { saveEntryCover } from './saveEntryCover';
export { updateCustomBook } from './updateCustomBook';
export { withdrawCustomBook } from './withdrawCustomBook';
