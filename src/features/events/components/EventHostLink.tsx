import type { Event } from '@inkgrove/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { LevelBadge } from '@/components/LevelBadge';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { getDetailPath } from '@/lib/detailPaths';

export function EventHostLink({
  event: { hostId, hostHandle, hostLevel },
}: {
  event: Event;
}): ReactElement {
  const label = `Hosted by ${hostHandle}`;
  if (hostId === null) {
    return (
      <Text variant="caption" color="muted">
        {label}
      </Text>
    );
  }

  return (
    <PressableScale
      role="link"
      aria-label={label}
      hitSlop={11}
      className="max-w-full flex-row items-center gap-1.5 self-start"
      onPress={() => router.navigate(getDetailPath('reader', hostId))}
    >
      <Avatar userId={hostId} handle={hostHandle} size={22} />
      <Text variant="caption" color="secondary" numberOfLines={3} className="min-w-0 shrink">
        {label}
      </Text>
      {hostLevel !== null && <LevelBadge level={hostLevel} />}
    </PressableScale>
  );
}
