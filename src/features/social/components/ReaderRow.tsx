import type { PublicProfile } from '@inkgrove/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { LevelBadge } from '@/components/LevelBadge';
import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useFontScale } from '@/components/useFontScale';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { formatNumber } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

import { openPublicProfile } from '../navigation';
import { FollowButton } from './FollowButton';

/** Multiplied by the font scale. With less width, the buttons wrap below the handle. */
const LINK_MIN_WIDTH = 150;

interface ReaderRowProps {
  profile: PublicProfile;
  /** Replaces the Follow button. */
  actions?: ReactNode;
  /** Why the reader is suggested. Replaces their level and count. */
  reason?: string;
}

export function ReaderRow({ profile, actions, reason }: ReaderRowProps): ReactElement {
  const { id, handle, level, readCount } = profile;
  const isOwnProfile = id === useSession().uid;
  const fontScale = useFontScale();
  const isCompact = useIsCompactLayout();
  const readCountText = `${formatNumber(readCount)} read`;

  return (
    // In a compact layout the buttons can wrap, and the divider shows whose they are.
    <View
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-end',
        isCompact && reason === undefined && 'border-b border-border pb-2',
      )}
    >
      <PressableScale
        role="link"
        aria-label={handle}
        accessibilityHint={reason ?? `Level ${level}, ${readCountText}`}
        pressedScale={0.985}
        className="flex-1 flex-row items-center gap-2.5 py-2.5 pr-1"
        style={{ minWidth: LINK_MIN_WIDTH * fontScale }}
        onPress={() => openPublicProfile(id)}
      >
        <Avatar userId={id} handle={handle} size={40} />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{handle}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {reason === undefined && <LevelBadge level={level} />}
            <Text variant="caption" color="muted" numberOfLines={3} className="shrink">
              {reason ?? readCountText}
            </Text>
          </View>
        </View>
      </PressableScale>
      <View className="flex-row items-center">
        {!isOwnProfile && (actions ?? <FollowButton profile={profile} size="small" />)}
      </View>
    </View>
  );
}
