import type { CoverPalette } from '@/theme/coverPalettes';

import { getCoverDesign, getDesignPalette, type CoverIdentity } from './cover/getCoverDesign';

/** Returns the colours of the book's generated cover, for a backdrop that matches it. */
export function getCoverPalette(book: CoverIdentity): CoverPalette {
  return getDesignPalette(getCoverDesign(book));
}
