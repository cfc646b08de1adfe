import { GEOMETRIC_PATTERNS } from './geometricPatterns';
import { NATURE_PATTERNS } from './naturePatterns';

export const COVER_PATTERNS = { ...NATURE_PATTERNS, ...GEOMETRIC_PATTERNS };

export type CoverPatternName = keyof typeof COVER_PATTERNS;
