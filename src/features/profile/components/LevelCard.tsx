import { calculateLevelProgress } from '@inkgrove/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type ButtonAction } from '@/components/Button';
import { Card } from '@/components/Card';
import { Glow } from '@/components/Glow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

interface LevelCardProps {
  stars: number;
  action: ButtonAction;
}

export function LevelCard({ stars, action }: LevelCardProps): ReactElement {
  const { level, starsToNextLevel, percent } = calculateLevelProgress(stars);

  return (
    <Card className="gap-2.5 px-5 py-[18px]">
      <Glow color={colors.star} origin="right" opacity={starsToNextLevel === null ? 0.36 : 0.22} />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View accessible role="group" aria-label={`Level ${level}, ${formatCount(stars, 'star')}`}>
          <Text variant="overline" color="muted">{`Level ${level}`}</Text>
          <View className="flex-row items-center gap-2">
            <Text variant="display">{formatNumber(stars)}</Text>
            <Star size={26} color={colors.star} fill={colors.star} />
          </View>
        </View>
        <Button
          {...action}
          variant="outline"
          size="small"
          trailingIcon={ChevronRight}
          className="bg-surface"
        />
      </View>
      <ProgressBar percent={percent} tone="star" label="Level progress" />
      <Text variant="footnote" color="muted">
        {starsToNextLevel === null
          ? 'You’ve reached the highest level. Stars keep counting.'
          : `${formatCount(starsToNextLevel, 'star')} to level ${level + 1}`}
      </Text>
    </Card>
  );
}
