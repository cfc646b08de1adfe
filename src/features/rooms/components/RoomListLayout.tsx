import type { Room } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { useRefetchRoomsOnFocus } from '../hooks/useRefetchRoomsOnFocus';
import { NEW_BOOK_ROOM_ACTION } from '../openRoom';
import { RoomRow } from './RoomRow';

export function RoomListLayout({
  title,
  query,
}: {
  title: string;
  query: PagedQuery<Room>;
}): ReactElement {
  const isOnline = useIsOnline();
  const now = useNow();
  useRefetchRoomsOnFocus();
  return (
    <Screen gradient="indigo" header={<StackHeader title={title} />}>
      {!isOnline && query.items.length > 0 && <OfflineNotice />}
      <PagedList
        query={query}
        renderItem={({ item }) => <RoomRow room={item} now={now} />}
        emptyState={
          <EmptyState
            title="No rooms yet"
            message="Start one for the book you’re reading."
            action={NEW_BOOK_ROOM_ACTION}
          />
        }
      />
    </Screen>
  );
}
