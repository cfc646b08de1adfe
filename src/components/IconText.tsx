import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { Text, type TextProps } from './Text';
import { TEXT_COLORS } from './textColors';

interface IconTextProps extends TextProps {
  icon: IconComponent;
}

/** A line of metadata after a small icon, such as a member count or a time. */
export function IconText({
  icon: Icon,
  variant = 'caption',
  color = 'muted',
  className,
  ...textProps
}: IconTextProps): ReactElement {
  return (
    <View className={mergeClassNames('flex-row items-center gap-1.5', className)}>
      <View>
        <Icon size={14} color={TEXT_COLORS[color].value} />
      </View>
      <Text variant={variant} color={color} className="shrink" {...textProps} />
    </View>
  );
}
