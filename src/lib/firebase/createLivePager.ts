import {
  type LivePage,
  type OrderValues,
  type PageSource,
  subscribeToPage,
} from './subscribeToPage';
import type { Observer, Unsubscribe } from './subscriptions';

export interface LivePages<Item> {
  /** Consecutive items, in the source's order. */
  items: Item[];
  /** The items with a local write that the server has not confirmed. */
  pendingIds: ReadonlySet<string>;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
}

export interface LivePager<Item> {
  /** Starts from the first page. Supports one observer at a time. */
  subscribe: (observer: Observer<LivePages<Item>>) => Unsubscribe;
  loadNextPage: () => void;
}

interface PageListener<Item> {
  cursor: OrderValues | null;
  /** Null until the first snapshot. */
  page: LivePage<Item> | null;
  unsubscribe: Unsubscribe;
}

interface PageChain {
  loadNextPage: () => void;
  stop: Unsubscribe;
}

/**
 * When a page's last item changes, the pages after it restart, which leaves no gap. A last page
 * that fills up gets a successor.
 */
function startPageChain<Item extends { id: string }>(
  source: PageSource<Item>,
  { onData, onError }: Observer<LivePages<Item>>,
): PageChain {
  const listeners: PageListener<Item>[] = [];
  let targetPageCount = 1;
  let isNextPageRequested = false;

  function removePagesFrom(pageIndex: number): void {
    listeners.splice(pageIndex).forEach(({ unsubscribe }) => unsubscribe());
  }

  function appendPage(cursor: OrderValues | null): void {
    const pageIndex = listeners.length;
    const listener: PageListener<Item> = {
      cursor,
      page: null,
      unsubscribe: subscribeToPage(source, cursor, {
        onData: (page) => {
          if (listener.page?.nextCursor === null) {
            targetPageCount = Math.max(targetPageCount, listeners.length + 1);
          }
          listener.page = page;
          updatePageCursor(pageIndex + 1, page.nextCursor);
          publishPages();
        },
        onError,
      }),
    };
    listeners.push(listener);
  }

  function updatePageCursor(pageIndex: number, cursor: OrderValues | null): void {
    if (JSON.stringify(cursor) !== JSON.stringify(listeners[pageIndex]?.cursor ?? null)) {
      removePagesFrom(pageIndex);
      isNextPageRequested = false;
      if (cursor !== null && pageIndex < targetPageCount) {
        appendPage(cursor);
      }
    }
  }

  function publishPages(): void {
    const lastPage = listeners.at(-1)?.page ?? null;
    // Publishing during a restart would shorten the list under the reader's scroll position.
    if (lastPage === null && !isNextPageRequested) {
      return;
    }
    const pages = listeners.flatMap(({ page }) => page ?? []);
    // An item that moves to another page is in both until each listener has reported the move.
    const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
    onData({
      items: [...itemsById.values()],
      pendingIds: new Set(pages.flatMap(({ pendingIds }) => [...pendingIds])),
      hasNextPage: lastPage === null || lastPage.nextCursor !== null,
      isLoadingNextPage: lastPage === null,
    });
  }

  function loadNextPage(): void {
    const cursor = listeners.at(-1)?.page?.nextCursor;
    if (cursor) {
      appendPage(cursor);
      targetPageCount = listeners.length;
      isNextPageRequested = true;
      publishPages();
    }
  }

  appendPage(null);
  return { loadNextPage, stop: () => removePagesFrom(0) };
}

/** Pages through a query with a listener on each page, so that every loaded item stays current. */
export function createLivePager<Item extends { id: string }>(
  source: PageSource<Item>,
): LivePager<Item> {
  let chain: PageChain | undefined;
  return {
    subscribe: (observer) => {
      chain = startPageChain(source, observer);
      return chain.stop;
    },
    loadNextPage: () => chain?.loadNextPage(),
  };
}
