import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from './IconComponent';
import { mergeClassNames } from './mergeClassNames';
import { Text, type TextProps } from './Text';
import { TEXT_COLORS } from './textColors';
import { useFontScale } from './useFontScale';

const LINE_HEIGHTS = { caption: 18, footnote: 16 } as const;

interface IconTextProps extends TextProps {
  icon: IconComponent;
  variant?: keyof typeof LINE_HEIGHTS;
}

/** Metadata, such as a member count or a time, after a small icon centred on its first line. */
export function IconText({
  icon: Icon,
  variant = 'caption',
  color = 'muted',
  className,
  ...textProps
}: IconTextProps): ReactElement {
  const fontScale = useFontScale();

  return (
    <View className={mergeClassNames('flex-row items-center gap-1.5', className)}>
      <View
        className="justify-center self-start"
        style={{ height: LINE_HEIGHTS[variant] * fontScale }}
      >
        <Icon size={14 * fontScale} color={TEXT_COLORS[color].value} />
      </View>
      <Text variant={variant} color={color} className="shrink" {...textProps} />
    </View>
  );
}
