import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { TabHeader } from '@/components/TabHeader';
import { useAndroidBack } from '@/components/useAndroidBack';

import { useGoalSummary } from '../hooks/useGoalSummary';
import { openBookSearch } from '../navigation';

interface MyListHeaderProps {
  isListEmpty: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
  onChangeSearchText: (searchText: string | null) => void;
}

export function MyListHeader({
  isListEmpty,
  searchText,
  onChangeSearchText,
}: MyListHeaderProps): ReactElement {
  const goalSummary = useGoalSummary();
  const isSearchOpen = searchText !== null;
  useAndroidBack(() => onChangeSearchText(null), isSearchOpen);

  return (
    <>
      <TabHeader
        title="My List"
        overline={isListEmpty ? 'Your books' : goalSummary}
        onOverlinePress={isListEmpty ? undefined : () => router.navigate('/statistics')}
        actions={
          <>
            {!isListEmpty && !isSearchOpen && (
              <IconButton
                icon={NotebookPen}
                label="Journal"
                onPress={() => router.navigate('/journal')}
              />
            )}
            {!isListEmpty && (
              <IconButton
                icon={isSearchOpen ? X : Search}
                label={isSearchOpen ? 'Close search' : 'Search your list'}
                onPress={() => onChangeSearchText(isSearchOpen ? null : '')}
              />
            )}
            <IconButton icon={Plus} label="Add book" variant="primary" onPress={openBookSearch} />
          </>
        }
      />
      {isSearchOpen && (
        <SearchField
          autoFocus
          placeholder="Title or author on your list"
          className="mx-5 mb-3"
          value={searchText}
          onChangeText={onChangeSearchText}
        />
      )}
    </>
  );
}
