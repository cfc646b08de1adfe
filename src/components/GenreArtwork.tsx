import type { Genre } from '@inkgrove/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import { colors } from '@/theme/colors';

import { GENRE_APPEARANCES } from './genreAppearances';
import { getCoverFrame } from './getCoverFrame';

interface GenreArtworkProps {
  genre: Genre;
  width: number;
}

/** A genre's gradient and icon in the shape of a cover. */
export function GenreArtwork({ genre, width }: GenreArtworkProps): ReactElement {
  const { icon: Icon, palette } = GENRE_APPEARANCES[genre];

  return (
    <LinearGradient
      aria-hidden
      colors={[palette.accent, palette.base]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      className="items-center justify-center overflow-hidden"
      style={getCoverFrame(width)}
    >
      <Icon size={Math.round(width * 0.5)} color={colors.text} />
    </LinearGradient>
  );
}
