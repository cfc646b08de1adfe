import { AppError } from '@inkgrove/domain';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { ProfileLinkRow } from '@/features/auth/components/ProfileLinkRow';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { BLOCK_EXPLANATION } from '../hooks/useBlockUser';
import { useUnblockUser } from '../hooks/useUnblockUser';
import { getBlockStore } from '../store';

const NO_CACHE_ERROR = new AppError('unreachable', 'the device is offline with no cached blocks');

export function BlockedReadersScreen(): ReactElement {
  const { blockedUsers, error, restartListener } = useStore(getBlockStore(useSession()));
  const unblockUser = useUnblockUser();
  const isOnline = useIsOnline();
  const items = [...(blockedUsers ?? [])].sort((first, second) =>
    first.handle.localeCompare(second.handle),
  );
  const isWaiting = blockedUsers === null && error === null;

  return (
    <Screen header={<StackHeader title="Blocked readers" />}>
      {!isOnline && <OfflineNotice message="Offline. Changes sync when you reconnect." />}
      <PagedList
        query={{
          items,
          error: isWaiting && !isOnline ? NO_CACHE_ERROR : error,
          isLoading: isWaiting && isOnline,
          refresh: restartListener,
        }}
        keyExtractor={({ userId }) => userId}
        ListHeaderComponent={
          items.length > 0 ? (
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
