import type { PublicProfile } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { PagedList, type PagedListQuery } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';

import { ReaderRow } from './ReaderRow';

interface ReaderListProps {
  query: PagedListQuery<PublicProfile>;
  emptyState: ReactElement;
  hasMenus?: boolean;
}

export function ReaderList({ query, emptyState, hasMenus }: ReaderListProps): ReactElement {
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ReaderRow profile={item} hasMenu={hasMenus} />}
      skeleton={<RowSkeletons leading="avatar" />}
      emptyState={emptyState}
    />
  );
}
