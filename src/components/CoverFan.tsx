import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme/layout';

import { CoverArtwork, type CoverContent } from './cover/CoverArtwork';
import { getCoverFrame } from './getCoverFrame';

const COVER_SETS = {
  blank: {
    left: { paletteName: 'indigo', patternName: 'arches' },
    center: { paletteName: 'emerald', patternName: 'leaves' },
    right: { paletteName: 'gold', patternName: 'dunes' },
  },
  titled: {
    left: {
      paletteName: 'indigo',
      patternName: 'moonAndPeaks',
      title: 'Circe',
      author: 'Madeline Miller',
    },
    center: {
      paletteName: 'rose',
      patternName: 'leaves',
      title: 'Pride and Prejudice',
      author: 'Jane Austen',
    },
    right: { paletteName: 'orange', patternName: 'dunes', title: 'Dune', author: 'Frank Herbert' },
  },
} satisfies Record<string, Record<string, CoverContent>>;

/** In drawing order. Sizes and offsets are fractions of the fan's width. */
const POSITIONS = [
  { name: 'left', size: 0.31, x: -0.3, y: 0.04, rotate: '-12deg' },
  { name: 'right', size: 0.31, x: 0.3, y: 0.04, rotate: '12deg' },
  { name: 'center', size: 0.39, x: 0, y: 0, rotate: '0deg' },
] as const;

const HEIGHT_RATIO = 0.62;

interface CoverFanProps {
  width?: number;
  variant?: keyof typeof COVER_SETS;
}

export function CoverFan({ width = 250, variant = 'blank' }: CoverFanProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width, height: width * HEIGHT_RATIO }}
    >
      {POSITIONS.map(({ name, size, x, y, rotate }) => (
        <View
          key={name}
          className="absolute"
          style={{
            ...getCoverFrame(width * size),
            boxShadow: shadows.raised,
            transform: [{ translateX: width * x }, { translateY: width * y }, { rotate }],
          }}
        >
          <CoverArtwork {...COVER_SETS[variant][name]} width={width * size} />
        </View>
      ))}
    </View>
  );
}
