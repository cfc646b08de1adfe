import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './IconComponent';
import { TEXT_COLORS, type TextColor } from './textColors';

interface IconTileProps {
  icon: IconComponent;
  color?: TextColor;
}

export function IconTile({ icon: Icon, color = 'primary' }: IconTileProps): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-[14px] border border-border bg-background">
      <Icon size={18} color={TEXT_COLORS[color].value} />
    </View>
  );
}
