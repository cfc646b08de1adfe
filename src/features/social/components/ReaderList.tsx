import type { PublicProfile } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { PagedList, type PagedListQuery } from '@/components/PagedList';
import { RowSkeletons } from '@/components/RowSkeletons';

import { ReaderRow } from './ReaderRow';

interface ReaderListProps {
  query: PagedListQuery<PublicProfile>;
  emptyState: ReactElement;
  header?: ReactElement;
  renderActions?: (profile: PublicProfile) => ReactElement;
}

export function ReaderList({
  query,
  emptyState,
  header,
  renderActions,
}: ReaderListProps): ReactElement {
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <ReaderRow profile={item} actions={renderActions?.(item)} />}
      ListHeaderComponent={header}
      skeleton={<RowSkeletons leading="avatar" />}
      emptyState={emptyState}
    />
  );
}
