import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { IconComponent } from '@/components/IconComponent';
import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { colors } from '@/theme/colors';

interface AttentionRowProps {
  icon: IconComponent;
  message: string;
  className?: string;
  onPress: () => void;
}

/** A warning that opens its details. It is one row high, since it stays above the scrolling list. */
export function AttentionRow({
  icon: Icon,
  message,
  className,
  onPress,
}: AttentionRowProps): ReactElement {
  return (
    <PressableScale
      aria-label={message}
      aria-live="polite"
      pressedScale={0.985}
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-2.5 rounded-field border border-warning/30 bg-warning/10 px-3 py-2',
        className,
      )}
      onPress={onPress}
    >
      <Icon size={18} color={colors.warning} />
      <Text variant="label" color="warning" numberOfLines={2} className="flex-1">
        {message}
      </Text>
      <ChevronRight size={18} color={colors.warning} />
    </PressableScale>
  );
}
