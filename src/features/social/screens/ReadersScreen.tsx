import { MAX_HANDLE_LENGTH } from '@inkgrove/domain';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';

import { FeedList } from '../components/FeedList';
import { FollowOfflineNotice } from '../components/FollowOfflineNotice';
import { ReaderSearchResults } from '../components/ReaderSearchResults';
import { useFeed } from '../hooks/useFeed';
import { openSuggestedReaders } from '../navigation';

export function ReadersScreen(): ReactElement {
  const [queryText, setQueryText] = useState('');
  // Subscribed here, so that a search does not make the feed load again.
  const feed = useFeed();
  const handlePrefix = queryText.trim().replace(/^@/, '');

  const header = (
    <TabHeader
      overline="Following"
      title="Readers"
      onOverlinePress={() => router.navigate('/following')}
      actions={
        <IconButton icon={UserRoundPlus} label="Find readers" onPress={openSuggestedReaders} />
      }
    />
  );
  return (
    <Screen gradient="indigo" edges={['top']} header={header}>
      <SearchField
        value={queryText}
        onChangeText={setQueryText}
        placeholder="Search by handle"
        maxLength={'@'.length + MAX_HANDLE_LENGTH}
        className="mx-5 mb-2.5"
      />
      <FollowOfflineNotice />
      {handlePrefix === '' ? (
        <FeedList feed={feed} />
      ) : (
        <ReaderSearchResults handlePrefix={handlePrefix} onClear={() => setQueryText('')} />
      )}
    </Screen>
  );
}
