import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { mergeClassNames } from './mergeClassNames';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  actions?: ReactNode;
  onBack?: () => void;
  className?: string;
  /** Left-aligned content in place of the title, after a back button without a frame. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  actions,
  onBack = navigateBack,
  className,
  children,
}: StackHeaderProps): ReactElement {
  const hasCustomContent = Boolean(children);

  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 px-5 pb-2.5 pt-2',
        hasCustomContent && 'gap-1 pl-1.5',
        className,
      )}
    >
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant={hasCustomContent ? 'plain' : 'surface'}
        onPress={onBack}
      />
      <View className="flex-1">
        {children}
        {title && !hasCustomContent ? (
          <Text
            role="heading"
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            className="text-center text-[17px] leading-[22px]"
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-[46px] flex-row items-center justify-end gap-2">{actions}</View>
    </View>
  );
}
