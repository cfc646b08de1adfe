import type { Genre } from '@inkgrove/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { GENRE_APPEARANCES } from './genreAppearances';

/** Fills a clipping parent. The bottom left stays dark enough for white text. */
export function GenreCardBackground({ genre }: { genre: Genre }): ReactElement {
  const { icon: Icon, palette } = GENRE_APPEARANCES[genre];

  return (
    <LinearGradient
      aria-hidden
      colors={[palette.base, palette.shade, palette.accent]}
      locations={[0.1, 0.48, 1]}
      start={{ x: 0.1, y: 1 }}
      end={{ x: 0.9, y: 0 }}
      className="pointer-events-none absolute inset-0"
    >
      <View
        className="absolute -right-2 -top-2 opacity-30"
        style={{ transform: [{ rotate: '12deg' }] }}
      >
        <Icon size={72} color={colors.text} />
      </View>
    </LinearGradient>
  );
}
