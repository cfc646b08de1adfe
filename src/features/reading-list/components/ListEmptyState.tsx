import { LIST_STATUS_LABELS, type ListStatus } from '@inkgrove/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { ButtonAction } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { useReadingList } from '../hooks/useReadingList';
import { openBookSearch } from '../navigation';

const ADD_BOOK_ACTION: ButtonAction = { label: 'Add book', icon: Plus, onPress: openBookSearch };

const EMPTY_SEGMENT_TEXTS: Record<ListStatus, { title: string; message: string }> = {
  want: { title: 'What’s next?', message: 'Books you want to read wait here.' },
  reading: { title: 'Between books', message: 'Start one, and Inkgrove keeps your page.' },
  read: {
    title: 'Nothing finished yet',
    message: 'Each book you finish lands here and earns stars.',
  },
};

interface ListEmptyStateProps {
  status: ListStatus;
  /** A segment that has entries (matching ones during a search), or null. */
  nonEmptyStatus: ListStatus | null;
  /** The text that the list is searched for, or an empty string. */
  query: string;
  onSelectStatus: (status: ListStatus) => void;
}

export function ListEmptyState({
  status,
  nonEmptyStatus,
  query,
  onSelectStatus,
}: ListEmptyStateProps): ReactElement {
  const isComplete = useReadingList((state) => state.isComplete);
  const isSearching = query !== '';

  if (isSearching && nonEmptyStatus !== null) {
    return (
      <EmptyState
        icon={SearchX}
        title={`No match in ${LIST_STATUS_LABELS[status]}`}
        action={{
          label: `Look in ${LIST_STATUS_LABELS[nonEmptyStatus]}`,
          onPress: () => onSelectStatus(nonEmptyStatus),
        }}
      />
    );
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        title="Not on your list"
        message="Check the spelling, or add it from the catalog."
        action={{ ...ADD_BOOK_ACTION, onPress: () => openBookSearch(query) }}
      />
    );
  }
  if (!isComplete) {
    return (
      <EmptyState
        icon={WifiOff}
        title="Your list isn’t here yet"
        message="It loads once you’re back online. You can add books now."
        action={ADD_BOOK_ACTION}
      />
    );
  }
  if (nonEmptyStatus !== null) {
    return <EmptyState {...EMPTY_SEGMENT_TEXTS[status]} action={ADD_BOOK_ACTION} />;
  }
  return (
    <EmptyState
      title="Add your first book."
      message="Keep your page, earn stars and find people reading the same thing."
      action={ADD_BOOK_ACTION}
      secondaryAction={{ label: 'Import a library', onPress: () => router.navigate('/import') }}
    />
  );
}
