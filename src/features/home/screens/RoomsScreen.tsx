import { MAX_TITLE_LENGTH } from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { DiscoverLink } from '@/features/discover/components/DiscoverLink';
import { NotificationsButton } from '@/features/notifications/components/NotificationsButton';
import { RoomDirectory } from '@/features/rooms/components/RoomDirectory';
import { RoomSearchResults } from '@/features/rooms/components/RoomSearchResults';
import { useRefetchRoomsOnFocus } from '@/features/rooms/hooks/useRefetchRoomsOnFocus';
import { NEW_BOOK_ROOM_ACTION } from '@/features/rooms/openRoom';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { ClubSection } from '../components/ClubSection';
import { GettingStartedCard } from '../components/GettingStartedCard';
import { getGreeting } from '../getGreeting';

const SEARCH_LABEL = 'Search books and genres';

export function RoomsScreen(): ReactElement {
  const isCompact = useIsCompactLayout();
  const [queryText, setQueryText] = useState('');
  const isOnline = useIsOnline();
  const now = useNow();
  const clearQuery = (): void => setQueryText('');
  useRefetchRoomsOnFocus();
  useAndroidBack(clearQuery, queryText !== '');

  const actions = (
    <>
      <NotificationsButton />
      <IconButton {...NEW_BOOK_ROOM_ACTION} icon={Plus} variant="primary" />
    </>
  );
  return (
    <Screen
      gradient="indigo"
      edges={['top']}
      header={<TabHeader overline={getGreeting(now)} title="Rooms" actions={actions} />}
    >
      <SearchField
        value={queryText}
        onChangeText={setQueryText}
        aria-label={SEARCH_LABEL}
        placeholder={isCompact ? 'Search rooms' : SEARCH_LABEL}
        maxLength={MAX_TITLE_LENGTH}
        className="mx-5 mb-2.5"
      />
      {!isOnline && <OfflineNotice message="Offline. Your rooms still open." />}
      {queryText.trim() === '' ? (
        <RoomDirectory now={now}>
          <GettingStartedCard now={now} />
          <DiscoverLink />
          <ClubSection />
        </RoomDirectory>
      ) : (
        <RoomSearchResults queryText={queryText.trim()} now={now} onClear={clearQuery} />
      )}
    </Screen>
  );
}
