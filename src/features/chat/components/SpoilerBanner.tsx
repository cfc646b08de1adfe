import type { Room } from '@inkgrove/domain';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/Badge';
import { PressableScale } from '@/components/PressableScale';

import { useSpoilerProtection } from '../hooks/useSpoilerProtection';

function BannerButton({
  onPress,
  ...badgeProps
}: ComponentProps<typeof Badge> & { onPress: () => void }): ReactElement {
  return (
    <PressableScale
      aria-label={badgeProps.label}
      className="min-h-11 max-w-full justify-center self-center px-3.5 py-2"
      onPress={onPress}
    >
      <Badge {...badgeProps} className="px-3 py-1.5" />
    </PressableScale>
  );
}

export function SpoilerBanner({
  room,
  onSetProgress,
}: {
  room: Room;
  onSetProgress: () => void;
}): ReactElement | null {
  const { entry, isAvailable, thresholdPercent, setShowsAllMessages } = useSpoilerProtection(room);
  if (room.book && entry === null) {
    return (
      <BannerButton
        icon={ShieldCheck}
        tone="info"
        label="Set your progress to hide spoilers"
        onPress={onSetProgress}
      />
    );
  }
  if (!isAvailable) {
    return null;
  }
  if (thresholdPercent === null) {
    return (
      <BannerButton
        icon={Eye}
        tone="warning"
        label="Spoilers are showing. Tap to hide"
        onPress={() => setShowsAllMessages(false)}
      />
    );
  }
  return (
    <BannerButton
      icon={ShieldCheck}
      label={
        thresholdPercent === 0
          ? 'Spoilers hidden until you start'
          : `Spoilers hidden past your ${thresholdPercent}%`
      }
      onPress={onSetProgress}
    />
  );
}
