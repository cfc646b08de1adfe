import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { coverPalettes } from '@/theme/coverPalettes';

import { drawCircle, drawStar } from './cover/coverShapes';
import type { IconComponent } from './IconComponent';
import { useIsCompactHeight } from './useIsCompactHeight';

const TONE_PALETTES = {
  primary: coverPalettes.emerald,
  star: coverPalettes.gold,
  danger: coverPalettes.rose,
  info: coverPalettes.indigo,
} as const;

const SIZES = {
  regular: { halo: 160, tile: 76, tileRadius: 24, icon: 34 },
  compact: { halo: 112, tile: 56, tileRadius: 18, icon: 26 },
} as const;

const STARS_PATH =
  drawStar(136, 30, 9) + drawStar(20, 116, 6) + drawCircle(30, 36, 2.5) + drawCircle(138, 124, 2);

export type IllustrationTone = keyof typeof TONE_PALETTES;

interface IconIllustrationProps {
  icon: IconComponent;
  tone?: IllustrationTone;
}

export function IconIllustration({
  icon: Icon,
  tone = 'primary',
}: IconIllustrationProps): ReactElement {
  const palette = TONE_PALETTES[tone];
  const sizes = SIZES[useIsCompactHeight() ? 'compact' : 'regular'];

  return (
    <View
      aria-hidden
      className="items-center justify-center self-center"
      style={{ width: sizes.halo, height: sizes.halo }}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 160 160">
          <Circle cx={80} cy={80} r={78} fill={palette.accent} fillOpacity={0.06} />
          <Circle cx={80} cy={80} r={59} fill={palette.accent} fillOpacity={0.1} />
          <Path d={STARS_PATH} fill={palette.accent} />
        </Svg>
      </View>
      <LinearGradient
        colors={[palette.accent, palette.base]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        className="items-center justify-center overflow-hidden"
        style={{
          width: sizes.tile,
          height: sizes.tile,
          borderRadius: sizes.tileRadius,
          transform: [{ rotate: '-6deg' }],
        }}
      >
        <Icon size={sizes.icon} color={palette.text} />
      </LinearGradient>
    </View>
  );
}
