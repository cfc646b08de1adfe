import type { ComponentProps, ReactElement } from 'react';

import { BottomActionBar } from '@/components/BottomActionBar';
import { Button } from '@/components/Button';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useMembership } from '@/features/rooms/hooks/useMembership';
import { useIsOnline } from '@/lib/useIsOnline';

import { Composer } from './Composer';

/** The composer, or what takes its position for a user who cannot post. */
export function RoomFooter(composerProps: ComponentProps<typeof Composer>): ReactElement {
  const { isJoined, joinRoom } = useMembership(composerProps.room);
  const isOnline = useIsOnline();
  const isSuspended = useSuspensionEnd() !== null;

  if (!isJoined) {
    return (
      <>
        {!isOnline && <OfflineNotice />}
        <BottomActionBar>
          <Button label="Join room" onPress={joinRoom} />
        </BottomActionBar>
      </>
    );
  }
  if (isSuspended) {
    return (
      <BottomActionBar>
        <SuspensionNotice activity="send messages" />
      </BottomActionBar>
    );
  }
  return (
    <>
      {!isOnline && <OfflineNotice message="Offline. Your message sends when you reconnect." />}
      <Composer {...composerProps} />
    </>
  );
}
