import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

export function StarPoints({ points }: { points: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(points, 'star')}
      className="flex-row items-center gap-1"
    >
      <Text variant="headline" color="star">{`+${points}`}</Text>
      <Star size={14} color={colors.star} fill={colors.star} />
    </View>
  );
}
