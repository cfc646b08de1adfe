import { type Message, REACTION_TYPES } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { formatCount, formatNumber } from '@/lib/formatNumbers';

import { useReactions } from '../hooks/useReactions';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { REACTION_APPEARANCES } from '../reactionAppearances';

const CHIP_HIT_SLOP = { top: 9, bottom: 9 };

export function ReactionChips({ message }: { message: Message }): ReactElement | null {
  const { canPost } = useTimelineContext();
  const { ownType, toggleType } = useReactions(message);
  // The user's own reaction shows before the server has counted it.
  const reactions = REACTION_TYPES.map((type) => ({
    type,
    count: Math.max(message.reactionCounts[type] ?? 0, type === ownType ? 1 : 0),
  })).filter(({ count }) => count > 0);
  if (reactions.length === 0) {
    return null;
  }

  return (
    <View className="mt-1 max-w-full flex-row flex-wrap gap-1">
      {reactions.map(({ type, count }) => {
        const { label, icon: Icon, color } = REACTION_APPEARANCES[type];
        return (
          <PressableScale
            key={type}
            role="checkbox"
            aria-label={`${label}, ${formatCount(count, 'reaction')}`}
            aria-checked={type === ownType}
            disabled={!canPost}
            hitSlop={CHIP_HIT_SLOP}
            className={mergeClassNames(
              'min-h-[26px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-2',
              type === ownType ? 'border-primary bg-primary/15' : 'border-border bg-surface-raised',
            )}
            onPress={() => toggleType(type)}
          >
            <Icon size={14} color={color} fill={type === 'love' ? color : 'none'} />
            <Text variant="footnote" weight="bold">
              {formatNumber(count)}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}
