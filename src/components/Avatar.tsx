import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { coverPalettes } from '@/theme/coverPalettes';

import { getAvatarInitials } from './getAvatarInitials';
import { mergeClassNames } from './mergeClassNames';
import { selectByHash } from './selectByHash';
import { Text } from './Text';

const PALETTE_NAMES = [
  'rose',
  'indigo',
  'gold',
  'purple',
  'cyan',
  'orange',
  'emerald',
  'blue',
  'pink',
  'magenta',
] as const;

interface AvatarProps {
  userId: string;
  handle: string;
  size?: number;
  shape?: 'circle' | 'square';
  className?: string;
}

/** Decorative: the handle always appears as text beside it. */
export function Avatar({
  userId,
  handle,
  size = 40,
  shape = 'circle',
  className,
}: AvatarProps): ReactElement {
  const palette = coverPalettes[selectByHash(PALETTE_NAMES, userId)];
  const isSquare = shape === 'square';

  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'items-center justify-center overflow-hidden',
        isSquare && 'border-4 border-background',
        className,
      )}
      style={{ width: size, height: size, borderRadius: size * (isSquare ? 0.34 : 0.5) }}
    >
      <LinearGradient
        colors={[palette.accent, palette.base]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Text
        allowFontScaling={false}
        weight="extrabold"
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getAvatarInitials(handle)}
      </Text>
    </View>
  );
}
