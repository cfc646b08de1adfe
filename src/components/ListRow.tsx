import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { colors } from '@/theme/colors';

import type { IconComponent } from './IconComponent';
import { IconTile } from './IconTile';
import { mergeClassNames } from './mergeClassNames';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListRowContentProps {
  title: string;
  subtitle?: string | null;
  icon?: IconComponent;
  /** Replaces the icon tile, for an avatar or a cover. */
  leading?: ReactNode;
  isDanger?: boolean;
  disabled?: boolean;
  className?: string;
}

interface ListRowProps extends ListRowContentProps, AccessibilityProps {
  /** Defaults to a chevron on a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDanger = false,
  disabled,
  className,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const rowClassName = mergeClassNames(
    'min-h-[60px] flex-row items-center gap-3 py-2',
    disabled && 'opacity-50',
    className,
  );
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDanger ? 'danger' : 'primary'} />)}
      <View className="flex-1">
        <Text
          variant="label"
          color={isDanger ? 'danger' : 'default'}
          numberOfLines={onPress ? 3 : undefined}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <ChevronRight size={20} color={colors.textMuted} /> : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View className={rowClassName} {...accessibilityProps}>
        {content}
      </View>
    );
  }
  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={subtitle ?? undefined}
      pressedScale={0.985}
      disabled={disabled}
      onPress={() => onPress()}
      className={rowClassName}
      {...accessibilityProps}
    >
      {content}
    </PressableScale>
  );
}
