import { useLocalSearchParams } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { CardSkeletons } from '@/components/CardSkeletons';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StackHeader } from '@/components/StackHeader';
import { useAndroidBack } from '@/components/useAndroidBack';

import { AddEntrySheet } from '../components/AddEntrySheet';
import { type EditTarget, JournalEditor } from '../components/JournalEditor';
import { JournalGroupCard } from '../components/JournalGroupCard';
import { JournalSummary } from '../components/JournalSummary';
import { JournalSyncNotice } from '../components/JournalSyncNotice';
import { useJournalTimeline } from '../hooks/useJournalTimeline';
import { useToday } from '../hooks/useReadingDays';

const CARD_GAP = 12;

/** With a `bookId` parameter, lists that book's notes and quotes. */
export function JournalScreen(): ReactElement {
  const { bookId = null } = useLocalSearchParams<{ bookId?: string }>();
  const today = useToday();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [sheet, setSheet] = useState<EditTarget | 'add' | null>(null);
  const timeline = useJournalTimeline(bookId, useDeferredValue(searchText ?? ''));
  const isSearchOpen = searchText !== null;
  const isOverview = bookId === null && !isSearchOpen;
  const closeSheet = (): void => setSheet(null);
  useAndroidBack(() => setSearchText(null), isSearchOpen);

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={isSearchOpen ? 'Close search' : 'Search notes and quotes'}
        onPress={() => setSearchText(isSearchOpen ? null : '')}
      />
      {bookId === null && (
        <IconButton icon={Plus} label="Add to your journal" onPress={() => setSheet('add')} />
      )}
    </>
  );
  const emptyState = isOverview ? (
    <EmptyState
      icon={NotebookPen}
      title="Your journal starts with a page"
      message="Each time you update a book, the day appears here with your notes and quotes. Only you see it."
      action={{ label: 'Add an entry', onPress: () => setSheet('add') }}
    />
  ) : (
    <EmptyState
      icon={Search}
      title="No notes or quotes found"
      message="Try another word from the text, or the book’s title."
    />
  );

  return (
    <Screen gradient="forest" header={<StackHeader title="Journal" actions={actions} />}>
      {isSearchOpen && (
        <SearchField
          autoFocus
          placeholder="Words, title or author"
          className="mx-5 mb-3"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <JournalSyncNotice />
      <PagedList
        query={timeline}
        gap={CARD_GAP}
        keyExtractor={({ group }) => group.key}
        ListHeaderComponent={
          isOverview && timeline.items.length > 0 ? <JournalSummary today={today} /> : null
        }
        renderItem={({ item, index }) => (
          <JournalGroupCard {...item} today={today} isFirst={index === 0} onEdit={setSheet} />
        )}
        skeleton={<CardSkeletons />}
        emptyState={emptyState}
      />
      {sheet === 'add' && <AddEntrySheet onSelect={setSheet} onClose={closeSheet} />}
      {sheet !== 'add' && sheet !== null && <JournalEditor target={sheet} onClose={closeSheet} />}
    </Screen>
  );
}
