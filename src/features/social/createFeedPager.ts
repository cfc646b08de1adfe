import type { FeedItem } from '@inkgrove/domain';

import type { Observer, Unsubscribe } from '@/lib/firebase/subscriptions';
import type { Session } from '@/lib/session/Session';

import { FEED_PAGE_SIZE, subscribeToFeedPage } from './api/feedItems';

export interface FeedSnapshot {
  items: FeedItem[];
  isLoadingNextPage: boolean;
}

interface FeedPager {
  /** Starts from the first page. Supports one observer at a time. */
  subscribe: (observer: Observer<FeedSnapshot>) => Unsubscribe;
  loadNextPage: () => void;
}

interface LivePage {
  cursor: FeedItem | null;
  /** Null until the first snapshot. */
  items: FeedItem[] | null;
  unsubscribe: Unsubscribe;
}

/** Returns undefined for a page that is loading or is the last one. */
function getNextCursor(page: LivePage | undefined): FeedItem | undefined {
  return page?.items?.[FEED_PAGE_SIZE - 1];
}

/**
 * Keeps one listener for each loaded page, so edits and withdrawals reach older items too. When a
 * page's last item changes, the pages after it restart, which leaves no gap and no duplicate.
 */
export function createFeedPager(session: Session): FeedPager {
  const pages: LivePage[] = [];
  let requestedPageCount = 1;
  let observer: Observer<FeedSnapshot> | null = null;

  function publishSnapshot(isLoadingNextPage: boolean): void {
    observer?.onData({ items: pages.flatMap(({ items }) => items ?? []), isLoadingNextPage });
  }

  function removePagesFrom(pageIndex: number): void {
    pages.splice(pageIndex).forEach(({ unsubscribe }) => unsubscribe());
  }

  function appendPage(cursor: FeedItem | null): void {
    const page: LivePage = {
      cursor,
      items: null,
      unsubscribe: subscribeToFeedPage(session, cursor, {
        onData: (items) => updatePage(page, items),
        onError: (error) => observer?.onError(error),
      }),
    };
    pages.push(page);
  }

  function updatePage(page: LivePage, items: FeedItem[]): void {
    page.items = items;
    const nextIndex = pages.indexOf(page) + 1;
    const nextCursor = getNextCursor(page);
    const activeCursor = pages[nextIndex]?.cursor;
    if (nextCursor?.id !== activeCursor?.id || nextCursor?.createdAt !== activeCursor?.createdAt) {
      removePagesFrom(nextIndex);
      if (nextCursor !== undefined && nextIndex < requestedPageCount) {
        appendPage(nextCursor);
      }
    }
    // Publishing during a restart would shorten the list under the reader's scroll position.
    if (pages.every((loadedPage) => loadedPage.items !== null)) {
      publishSnapshot(false);
    }
  }

  return {
    subscribe: (nextObserver) => {
      observer = nextObserver;
      requestedPageCount = 1;
      appendPage(null);
      return () => removePagesFrom(0);
    },
    loadNextPage: () => {
      const cursor = getNextCursor(pages.at(-1));
      if (cursor !== undefined) {
        appendPage(cursor);
        requestedPageCount = pages.length;
        publishSnapshot(true);
      }
    },
  };
}
