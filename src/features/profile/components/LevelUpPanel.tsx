import { calculateLevelProgress } from '@inkgrove/domain';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Glow } from '@/components/Glow';
import { IconIllustration } from '@/components/IconIllustration';
import { Backdrop } from '@/components/overlay/Backdrop';
import { useOverlayProgress } from '@/components/overlay/useOverlayProgress';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

const PANEL_SIZE = { width: '100%', maxWidth: 340, maxHeight: '85%' } as const;

export function LevelUpPanel({
  stars,
  onClose,
}: {
  stars: number;
  onClose: () => void;
}): ReactElement {
  const { level, starsToNextLevel } = calculateLevelProgress(stars);
  const title = `You reached level ${level}`;
  const progress = useOverlayProgress();
  const panelStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const illustrationStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 120}deg` }],
  }));

  return (
    <View role="alertdialog" aria-label={title} className="flex-1 items-center justify-center px-6">
      <Backdrop label="Close dialog" onPress={onClose} />
      <Animated.View style={[PANEL_SIZE, panelStyle]}>
        <View className="shrink overflow-hidden rounded-sheet border border-star/30 bg-surface">
          <Glow color={colors.star} origin="right" opacity={0.3} />
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            <Animated.View style={illustrationStyle}>
              <IconIllustration icon={Star} tone="star" />
            </Animated.View>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.3}
              className="mt-2 text-center"
            >
              {title}
            </Text>
            <Text color="muted" maxFontSizeMultiplier={1.5} className="text-center">
              {starsToNextLevel === null
                ? 'That’s the highest there is. Thank you for making this place what it is.'
                : `Your new badge shows beside your name. ${formatCount(starsToNextLevel, 'more star')} to the next one.`}
            </Text>
            <Button label="Keep going" onPress={onClose} className="mt-4" />
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
