import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function LevelBadge({ level }: { level: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Level ${level}`}
      className="rounded-md bg-star/15 px-1.5 py-0.5"
    >
      <Text color="star" weight="bold" className="text-[11px] leading-[14px]">
        {`L${level}`}
      </Text>
    </View>
  );
}
