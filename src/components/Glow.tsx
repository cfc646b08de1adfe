import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useSvgId } from './useSvgId';

const ORIGIN_X = { left: 18, right: 100 } as const;

interface GlowProps {
  color: string;
  origin?: keyof typeof ORIGIN_X;
  opacity?: number;
}

/** Fills its parent with a radial gradient that fades out from a top corner. */
export function Glow({ color, origin = 'left', opacity = 0.42 }: GlowProps): ReactElement {
  const gradientId = useSvgId();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={ORIGIN_X[origin]}
            cy={0}
            r={100}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.32} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
