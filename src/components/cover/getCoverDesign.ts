import { type Genre, getSeriesKey, type Series } from '@inkgrove/domain';

import { selectByHash, type NonEmptyArray } from '@/components/selectByHash';
import {
  type CoverPalette,
  type CoverPaletteName,
  coverPalettes,
  createPalette,
} from '@/theme/coverPalettes';

import type { CoverPatternName } from './coverPatterns';
import { COVER_VIEWS, type CoverOrnamentName, type CoverView } from './coverVariations';

export interface CoverIdentity {
  id: string;
  genre: Genre | null;
  series: Series | null;
}

export interface CoverDesign {
  paletteName: CoverPaletteName;
  patternName: CoverPatternName;
  /** The palette whose accent replaces that of `paletteName`. */
  accentName?: CoverPaletteName;
  view?: CoverView;
  ornamentName?: CoverOrnamentName;
  volumeNumber?: number | null;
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
    patterns: [
      'castle',
      'moonAndPeaks',
      'pines',
      'summit',
      'crescent',
      'arches',
      'waves',
      'bareTree',
    ],
    palettes: ['purple', 'emerald', 'indigo', 'gold', 'teal', 'coral', 'blue'],
  },
  'science-fiction': {
    patterns: ['planet', 'dunes', 'orbits', 'rings', 'moonAndPeaks', 'skyline', 'dots'],
    palettes: ['orange', 'blue', 'cyan', 'magenta', 'rose', 'indigo', 'teal'],
  },
  romance: {
    patterns: ['hearts', 'flower', 'leaves', 'sunset', 'crescent', 'waves', 'dots', 'diamonds'],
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
    patterns: ['crescent', 'rings', 'lightning', 'road', 'dots', 'hearts', 'sunset'],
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

const ORNAMENT_NAMES: NonEmptyArray<CoverOrnamentName> = ['none', 'frame', 'band', 'edge', 'stars'];

/** For each palette, three others whose accent suits its base. */
const RELATED_ACCENTS: Record<CoverPaletteName, CoverPaletteName[]> = {
  cyan: ['emerald', 'indigo', 'gold'],
  orange: ['gold', 'rose', 'copper'],
  rose: ['orange', 'magenta', 'gold'],
  indigo: ['cyan', 'pink', 'gold'],
  purple: ['coral', 'blue', 'pink'],
  emerald: ['gold', 'cyan', 'lime'],
  gold: ['orange', 'lime', 'rose'],
  blue: ['teal', 'purple', 'coral'],
  pink: ['orange', 'purple', 'gold'],
  lime: ['teal', 'gold', 'emerald'],
  crimson: ['orange', 'magenta', 'gold'],
  teal: ['lime', 'blue', 'gold'],
  slate: ['coral', 'teal', 'gold'],
  coral: ['magenta', 'gold', 'indigo'],
  copper: ['rose', 'gold', 'emerald'],
  magenta: ['cyan', 'coral', 'indigo'],
};

/**
 * A series is one family: its volumes share palette, pattern and ornament, and step through the
 * accents and views. Any other book selects all five by its id.
 */
export function getCoverDesign({ id, genre, series }: CoverIdentity): Required<CoverDesign> {
  const { palettes, patterns } = genre ? GENRE_OPTIONS[genre] : DEFAULT_OPTIONS;
  const familyKey = series === null ? id : getSeriesKey(series.name);
  const paletteName = selectByHash(palettes, `palette:${familyKey}`);
  const accents: NonEmptyArray<CoverPaletteName> = [paletteName, ...RELATED_ACCENTS[paletteName]];
  const volumeNumber = series?.number ?? null;

  function selectVariant<Item>(items: NonEmptyArray<Item>, name: string): Item {
    // A prequel or novella has no whole index, so it falls back to its id like a single book.
    const volumeItem = volumeNumber === null ? undefined : items[(volumeNumber - 1) % items.length];
    return volumeItem ?? selectByHash(items, `${name}:${id}`);
  }

  return {
    paletteName,
    patternName: selectByHash(patterns, `pattern:${familyKey}`),
    ornamentName: selectByHash(ORNAMENT_NAMES, `ornament:${familyKey}`),
    accentName: selectVariant(accents, 'accent'),
    view: selectVariant(COVER_VIEWS, 'view'),
    volumeNumber,
  };
}

/** Returns the base and text of the design's palette, with its accent. */
export function getDesignPalette({
  paletteName,
  accentName = paletteName,
}: CoverDesign): CoverPalette {
  const { base, text } = coverPalettes[paletteName];
  return createPalette(base, coverPalettes[accentName].accent, text);
}
