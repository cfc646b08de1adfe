import { type Message, REACTION_TYPES } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { mergeClassNames } from '@/components/mergeClassNames';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useIsOnline } from '@/lib/useIsOnline';

import { useReactions } from '../hooks/useReactions';
import { REACTION_APPEARANCES } from '../reactionAppearances';

export function ReactionPicker({
  message,
  onPick,
}: {
  message: Message;
  onPick: () => void;
}): ReactElement {
  const isOnline = useIsOnline();
  const { ownType, toggleType } = useReactions(message);

  return (
    <View className="pb-2">
      <View className="flex-row justify-between gap-2">
        {REACTION_TYPES.map((type) => (
          <IconButton
            key={type}
            role="checkbox"
            aria-checked={type === ownType}
            icon={REACTION_APPEARANCES[type].icon}
            label={REACTION_APPEARANCES[type].label}
            size="large"
            disabled={!isOnline}
            className={mergeClassNames(
              'aspect-square h-auto w-auto max-w-14 flex-1',
              type === ownType ? 'border-primary bg-primary/20' : 'bg-surface-raised',
            )}
            onPress={() => {
              toggleType(type);
              onPick();
            }}
          />
        ))}
      </View>
      {!isOnline && <OfflineNotice message="Offline. Reconnect to react." className="pb-0" />}
    </View>
  );
}
