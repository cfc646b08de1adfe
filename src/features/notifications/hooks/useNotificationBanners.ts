import { isFromBlockedUser, type Notification } from '@inkgrove/domain';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/toasts';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { runInBackground } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { markNotificationsRead } from '../api';
import { describeNotification } from '../describeNotification';
import { getFollowedRoomStore } from '../store';

/** Registers for push and shows a banner for each notification that arrives. */
export function useNotificationBanners(): void {
  const { push } = useServices();
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();

  const showBanner = useEffectEvent((notification: Notification) => {
    const { title, body, path } = describeNotification(notification);
    const markRead = (): void =>
      runInBackground('markNotificationsRead', markNotificationsRead(session, [notification.id]));

    const followedRoomId = getFollowedRoomStore(session).getState().roomId;
    if (notification.type === 'message_reply' && notification.subjectId === followedRoomId) {
      markRead();
    } else if (
      session.userStore.getState().notificationsEnabled &&
      !isFromBlockedUser(notification, blockedUserIds)
    ) {
      showToast({
        message: title,
        detail: body,
        onPress: () => {
          markRead();
          router.navigate(path);
        },
      });
    }
  });

  useEffect(() => push.onMessage((notification) => showBanner(notification)), [push]);
  useEffect(() => push.register(), [push]);
}
