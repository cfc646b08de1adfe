import { router, useLocalSearchParams } from 'expo-router';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useIsOnline } from '@/lib/useIsOnline';

import { BookResultRow } from '../components/BookResultRow';
import { BookSearchList } from '../components/BookSearchList';

export function BookSearchScreen(): ReactElement {
  const { query = '' } = useLocalSearchParams<{ query?: string }>();
  const [queryText, setQueryText] = useState(query);
  const isOnline = useIsOnline();

  return (
    <Screen
      header={
        <StackHeader
          title="Add book"
          actions={
            <IconButton
              icon={Compass}
              label="Suggestions and genres"
              onPress={() => router.navigate('/discover')}
            />
          }
        />
      }
      footer={
        <Button
          label="Not in catalog"
          icon={BookPlus}
          variant="secondary"
          onPress={() =>
            router.navigate({ pathname: '/books/new', params: { title: queryText.trim() } })
          }
        />
      }
    >
      {!isOnline && (
        <OfflineNotice message="Offline. Searching the catalog and your list." className="pt-0" />
      )}
      <BookSearchList
        queryText={queryText}
        onChangeQueryText={setQueryText}
        renderBook={(book) => <BookResultRow book={book} />}
      />
    </Screen>
  );
}
