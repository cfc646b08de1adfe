import { buildImportedBook } from '../../../tests/support/factories';
import type { Book } from './book';
import { isBookCorrection } from './isBookCorrection';

function buildBook(title: string, author = 'Ana Reyes'): Book {
  return buildImportedBook({ title, author, source: 'custom', genre: null });
}

describe('isBookCorrection', () => {
  test.each([
    ['a typo in the title', buildBook('Moss and Lantren'), buildBook('Moss and Lantern')],
    ['a typo in the author', buildBook('Salt', 'Ana Ryees'), buildBook('Salt')],
    ['a co-author', buildBook('Salt'), buildBook('Salt', 'Tom Weller and Ana Reyes')],
    ['capitals and accents', buildBook('kurk mantolu'), buildBook('Kürk Mantolu')],
  ])('accepts %s', (_, original, edited) => {
    expect(isBookCorrection(original, edited)).toBe(true);
  });

  test.each([
    ['another title', buildBook('Salt'), buildBook('Tax Law')],
    ['a longer title', buildBook('Salt'), buildBook('Salt and Ashes')],
    ['another author', buildBook('Salt'), buildBook('Salt', 'Tom Weller')],
    ['another volume', buildBook('Salt, Vol. 1'), buildBook('Salt, Vol. 2')],
    ['another Roman numeral', buildBook('Salt II'), buildBook('Salt III')],
  ])('rejects %s', (_, original, edited) => {
    expect(isBookCorrection(original, edited)).toBe(false);
  });
});
