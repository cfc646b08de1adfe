import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/showErrorToast';
import { StackHeader } from '@/components/StackHeader';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { markAllNotificationsRead } from '../api';
import { NotificationRow } from '../components/NotificationRow';
import { useNotificationPages } from '../hooks/useNotificationPages';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications';

function MarkAllReadButton(): ReactElement {
  const session = useSession();
  const hasUnread = useUnreadNotifications().length > 0;
  const { mutate, isPending } = useMutation({
    mutationFn: () => markAllNotificationsRead(session),
    onError: (error) => showErrorToast(error),
  });
  return (
    <Button
      label="Mark all read"
      icon={CheckCheck}
      variant="text"
      size="small"
      disabled={!hasUnread}
      isLoading={isPending}
      className="mb-1 mr-2 self-end"
      onPress={mutate}
    />
  );
}

export function NotificationsScreen(): ReactElement {
  const { notificationsEnabled } = useCurrentUser();
  const query = useNotificationPages();
  const isOnline = useIsOnline();
  const now = useNow();

  return (
    <Screen header={<StackHeader title="Notifications" />}>
      {!isOnline && query.items.length > 0 && <OfflineNotice />}
      {query.items.length > 0 && <MarkAllReadButton />}
      <PagedList
        query={query}
        gap={8}
        renderItem={({ item }) => <NotificationRow notification={item} now={now} />}
        skeleton={<RowSkeletons leading="icon" className="gap-5 px-3.5 pt-2" />}
        ListHeaderComponent={
          notificationsEnabled ? null : (
            <Notice
              icon={BellOff}
              message="Notifications are off. Changes to your meetups still arrive here."
              action={{ label: 'Open settings', onPress: () => router.navigate('/settings') }}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing new yet."
            message="Replies, new followers and changes to your meetups show up here."
            action={{ label: 'Browse rooms', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
