import type { FeedItem } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { CardSkeletons } from '@/components/CardSkeletons';
import { PagedList, type PagedListQuery } from '@/components/PagedList';
import { formatTimeAgo } from '@/lib/formatDates';
import { useNow } from '@/lib/useNow';

import { ActorCarousel } from './ActorCarousel';
import { EmptyFeed } from './EmptyFeed';
import { FeedCard } from './FeedCard';

export function FeedList({ feed }: { feed: PagedListQuery<FeedItem> }): ReactElement {
  const now = useNow();

  return (
    <PagedList
      query={feed}
      gap={12}
      initialNumToRender={5}
      ListHeaderComponent={feed.items.length > 0 ? <ActorCarousel items={feed.items} /> : null}
      renderItem={({ item }) => (
        <FeedCard item={item} timeLabel={formatTimeAgo(item.createdAt, now)} />
      )}
      skeleton={<CardSkeletons />}
      emptyState={<EmptyFeed />}
    />
  );
}
