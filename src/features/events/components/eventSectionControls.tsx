import type { Event } from '@inkgrove/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';

// The paging controls of a book's or a club's events, which are one section of a screen.

interface SectionControlProps {
  query: PagedQuery<Event>;
}

export function MoreEventsButton({ query }: SectionControlProps): ReactElement {
  return (
    <Button
      label="More meetups"
      variant="text"
      size="medium"
      isLoading={query.isLoadingNextPage}
      onPress={query.loadNextPage}
    />
  );
}

export function RetryEventsRow({ query }: SectionControlProps): ReactElement {
  return (
    <ListRow
      icon={RotateCw}
      title="Meetups didn’t load"
      subtitle="Try again"
      trailing={null}
      disabled={query.isRefreshing}
      onPress={query.refresh}
    />
  );
}
