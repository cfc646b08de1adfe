import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { ProfileLinkRow } from '@/features/auth/components/ProfileLinkRow';
import { useIsOnline } from '@/lib/useIsOnline';

import { useBlockedUsers } from '../hooks/useBlockedUsers';
import { BLOCK_EXPLANATION } from '../hooks/useBlockUser';
import { useUnblockUser } from '../hooks/useUnblockUser';

export function BlockedReadersScreen(): ReactElement {
  const query = useBlockedUsers();
  const unblockUser = useUnblockUser();
  const isOnline = useIsOnline();

  return (
    <Screen header={<StackHeader title="Blocked readers" />}>
      {!isOnline && <OfflineNotice message="Offline. Changes sync when you reconnect." />}
      <PagedList
        query={query}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={
          query.items.length > 0 ? (
            <Text variant="caption" color="muted" className="py-2">
              {BLOCK_EXPLANATION}
            </Text>
          ) : null
        }
        renderItem={({ item }) => (
          <ProfileLinkRow
            userId={item.userId}
            handle={item.handle}
            trailing={
              <Button
                label="Unblock"
                aria-label={`Unblock ${item.handle}`}
                variant="secondary"
                size="small"
                onPress={() => unblockUser(item)}
              />
            }
          />
        )}
        skeleton={<RowSkeletons leading="avatar" />}
        emptyState={
          <EmptyState
            icon={Ban}
            title="You haven’t blocked anyone."
            message="To block a reader, press and hold their name in a room, or open the menu on their profile."
          />
        }
      />
    </Screen>
  );
}
