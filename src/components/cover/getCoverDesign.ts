import type { Genre } from '@inkgrove/domain';

import { selectByHash, type NonEmptyArray } from '@/components/selectByHash';
import type { CoverPaletteName } from '@/theme/coverPalettes';

import type { CoverPatternName } from './coverPatterns';

export interface CoverIdentity {
  id: string;
  genre: Genre | null;
}

export interface CoverDesign {
  paletteName: CoverPaletteName;
  patternName: CoverPatternName;
}

interface DesignOptions {
  patterns: NonEmptyArray<CoverPatternName>;
  palettes: NonEmptyArray<CoverPaletteName>;
}

const DEFAULT_OPTIONS: DesignOptions = {
  patterns: [
    'rings',
    'dunes',
    'arches',
    'dots',
    'leaves',
    'diamonds',
    'sunset',
    'sunburst',
    'moonAndPeaks',
  ],
  palettes: [
    'cyan',
    'orange',
    'rose',
    'indigo',
    'purple',
    'emerald',
    'gold',
    'blue',
    'teal',
    'coral',
    'copper',
  ],
};

const GENRE_OPTIONS: Record<Genre, DesignOptions> = {
  fantasy: {
    patterns: ['castle', 'moonAndPeaks', 'pines', 'summit', 'crescent'],
    palettes: ['purple', 'emerald', 'indigo', 'gold', 'teal', 'coral', 'blue'],
  },
  'science-fiction': {
    patterns: ['planet', 'dunes', 'orbits', 'rings', 'moonAndPeaks'],
    palettes: ['orange', 'blue', 'cyan', 'magenta', 'rose', 'indigo', 'teal'],
  },
  romance: {
    patterns: ['hearts', 'flower', 'leaves', 'sunset', 'crescent'],
    palettes: ['rose', 'pink', 'coral', 'purple', 'orange', 'teal'],
  },
  mystery: {
    patterns: ['keyhole', 'doorway', 'skyline', 'stairs', 'diamonds'],
    palettes: ['cyan', 'gold', 'slate', 'emerald', 'indigo', 'rose'],
  },
  thriller: {
    patterns: ['skyline', 'doorway', 'rings', 'pines', 'keyhole'],
    palettes: ['crimson', 'slate', 'blue', 'gold', 'cyan', 'orange'],
  },
  horror: {
    patterns: ['bareTree', 'moonAndPeaks', 'doorway', 'castle', 'pines'],
    palettes: ['crimson', 'cyan', 'lime', 'slate', 'purple', 'rose'],
  },
  'historical-fiction': {
    patterns: ['arches', 'waves', 'sunburst', 'castle', 'road'],
    palettes: ['copper', 'gold', 'rose', 'teal', 'blue', 'orange'],
  },
  'literary-fiction': {
    patterns: ['sunset', 'dots', 'leaves', 'dunes', 'road', 'rings', 'flower'],
    palettes: DEFAULT_OPTIONS.palettes,
  },
  classics: {
    patterns: ['leaves', 'arches', 'sunburst', 'diamonds', 'flower'],
    palettes: ['rose', 'purple', 'gold', 'emerald', 'blue', 'copper', 'cyan'],
  },
  'young-adult': {
    patterns: ['crescent', 'rings', 'lightning', 'road', 'dots'],
    palettes: ['coral', 'magenta', 'gold', 'cyan', 'pink', 'indigo'],
  },
  'graphic-novels': {
    patterns: ['lightning', 'dots', 'skyline', 'sunburst'],
    palettes: ['gold', 'rose', 'blue', 'magenta', 'lime', 'orange', 'cyan'],
  },
  poetry: {
    patterns: ['flower', 'crescent', 'leaves', 'sunset', 'waves'],
    palettes: ['indigo', 'pink', 'teal', 'lime', 'slate', 'coral'],
  },
  biography: {
    patterns: ['road', 'rings', 'stairs', 'sunset', 'summit'],
    palettes: ['copper', 'blue', 'teal', 'gold', 'coral', 'emerald'],
  },
  history: {
    patterns: ['columns', 'arches', 'waves', 'dunes', 'sunburst'],
    palettes: ['copper', 'gold', 'crimson', 'slate', 'emerald', 'blue'],
  },
  science: {
    patterns: ['orbits', 'planet', 'dots', 'rings'],
    palettes: ['teal', 'blue', 'lime', 'cyan', 'indigo'],
  },
  'self-help': {
    patterns: ['stairs', 'summit', 'sunburst', 'leaves', 'road'],
    palettes: ['emerald', 'orange', 'gold', 'lime', 'cyan', 'coral'],
  },
};

export function getCoverDesign({ id, genre }: CoverIdentity): CoverDesign {
  const { palettes, patterns } = genre ? GENRE_OPTIONS[genre] : DEFAULT_OPTIONS;
  return {
    paletteName: selectByHash(palettes, `palette:${id}`),
    patternName: selectByHash(patterns, `pattern:${id}`),
  };
}
