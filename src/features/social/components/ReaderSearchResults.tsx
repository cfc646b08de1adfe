import { getHandleId } from '@inkgrove/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { searchProfiles } from '../api/profiles';
import { useProfilePages } from '../hooks/useProfilePages';
import { ReaderList } from './ReaderList';

interface ReaderSearchResultsProps {
  handlePrefix: string;
  onClear: () => void;
}

export function ReaderSearchResults({
  handlePrefix,
  onClear,
}: ReaderSearchResultsProps): ReactElement {
  const keyPrefix = useDebouncedValue(getHandleId(handlePrefix));
  const query = useProfilePages(['profileSearch', keyPrefix], (session, cursor) =>
    searchProfiles(session, keyPrefix, cursor),
  );

  return (
    <ReaderList
      query={query}
      emptyState={
        <EmptyState
          icon={SearchX}
          tone="info"
          title="No readers found"
          message={`No handle has a word that starts with “${keyPrefix}”. Anonymous readers don’t appear in search.`}
          action={{ label: 'Back to your feed', onPress: onClear }}
        />
      }
    />
  );
}
