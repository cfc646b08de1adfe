import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { colors } from '@/theme/colors';
import { logoPaths } from '@/theme/logoPaths';

import { Text } from './Text';

export function Logo({ size = 26 }: { size?: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Inkgrove" className="flex-row items-center gap-2">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={logoPaths.book} fill={colors.primary} />
        <Path
          d={`${logoPaths.sprout} ${logoPaths.veins}`}
          fill={colors.primaryText}
          fillRule="evenodd"
        />
      </Svg>

      <Text
        allowFontScaling={false}
        color="primary"
        weight="extrabold"
        style={{ fontSize: size * 0.72, lineHeight: size }}
      >
        Inkgrove
      </Text>
    </View>
  );
}
