import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/colors';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  overline?: string;
  onOverlinePress?: () => void;
  actions?: ReactNode;
}

function Overline({ text, onPress }: { text: string; onPress?: () => void }): ReactElement {
  const label = (
    <Text variant="overline" color="muted" className="shrink">
      {text}
    </Text>
  );
  if (!onPress) {
    return label;
  }
  return (
    <PressableScale
      role="link"
      aria-label={text}
      hitSlop={{ top: 12, bottom: 16 }}
      onPress={() => onPress()}
      className="z-10 max-w-full flex-row items-center gap-0.5 self-start"
    >
      {label}
      <ChevronRight size={14} color={colors.textMuted} />
    </PressableScale>
  );
}

export function TabHeader({
  title,
  overline,
  onOverlinePress,
  actions,
}: TabHeaderProps): ReactElement {
  return (
    <View className="min-h-[78px] flex-row items-center gap-2 px-5">
      <View className="flex-1 pb-3.5 pt-3">
        {overline ? <Overline text={overline} onPress={onOverlinePress} /> : null}
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}
