import { coverPalettes, type CoverPalette } from '@/theme/coverPalettes';

import { getCoverDesign, type CoverIdentity } from './cover/getCoverDesign';

/** Returns the colours of the book's generated cover, for a backdrop that matches it. */
export function getCoverPalette(book: CoverIdentity): CoverPalette {
  return coverPalettes[getCoverDesign(book).paletteName];
}
