import type { Unsubscribe } from './subscriptions';

export interface PageEntry<Item> {
  id: string;
  time: number;
  item: Item | null;
}

interface PageChainOptions<Item> {
  pageSize: number;
  /** Listens to the page after `cursor`, or to the first page for null. */
  subscribeToPage: (
    cursor: PageEntry<Item> | null,
    onPage: (entries: PageEntry<Item>[], pendingIds: ReadonlySet<string>) => void,
  ) => Unsubscribe;
  onChange: () => void;
}

interface PageChainState<Item> {
  entries: PageEntry<Item>[];
  pendingIds: string[];
  hasMore: boolean;
  isLoading: boolean;
}

export interface PageChain<Item> {
  /** Returns null until the first page has loaded. */
  getState: () => PageChainState<Item> | null;
  loadNextPage: () => void;
  stop: () => void;
}

interface LivePage<Item> {
  cursor: PageEntry<Item> | null;
  /** Null until the first snapshot. */
  entries: PageEntry<Item>[] | null;
  pendingIds: ReadonlySet<string>;
  unsubscribe: Unsubscribe;
}

/**
 * Listens to consecutive pages in one direction. When a page's last entry changes, the pages after
 * it restart, which leaves no gap. A last page that fills up gets a successor.
 */
export function startPageChain<Item>({
  pageSize,
  subscribeToPage,
  onChange,
}: PageChainOptions<Item>): PageChain<Item> {
  const pages: LivePage<Item>[] = [];
  let targetPageCount = 1;
  let isNextPageRequested = false;
  let state: PageChainState<Item> | null = null;

  /** Returns undefined unless `page` is full. */
  function getNextCursor(page: LivePage<Item> | undefined): PageEntry<Item> | undefined {
    return page?.entries?.[pageSize - 1];
  }

  function removePagesFrom(pageIndex: number): void {
    pages.splice(pageIndex).forEach(({ unsubscribe }) => unsubscribe());
  }

  function appendPage(cursor: PageEntry<Item> | null): void {
    const page: LivePage<Item> = {
      cursor,
      entries: null,
      pendingIds: new Set(),
      unsubscribe: subscribeToPage(cursor, (entries, pendingIds) => {
        if (page.entries !== null && page.entries.length < pageSize) {
          targetPageCount = Math.max(targetPageCount, pages.length + 1);
        }
        Object.assign(page, { entries, pendingIds });
        updateNextPage(page);
        publishState();
      }),
    };
    pages.push(page);
  }

  function updateNextPage(page: LivePage<Item>): void {
    const nextIndex = pages.indexOf(page) + 1;
    const nextCursor = getNextCursor(page);
    const activeCursor = pages[nextIndex]?.cursor;
    if (nextCursor?.id !== activeCursor?.id || nextCursor?.time !== activeCursor?.time) {
      removePagesFrom(nextIndex);
      isNextPageRequested = false;
      if (nextCursor !== undefined && nextIndex < targetPageCount) {
        appendPage(nextCursor);
      }
    }
  }

  function publishState(): void {
    const isLoading = pages.at(-1)?.entries === null;
    // Publishing during a restart would shorten the list under the reader's scroll position.
    if (isLoading && !isNextPageRequested) {
      return;
    }
    state = {
      entries: pages.flatMap(({ entries }) => entries ?? []),
      pendingIds: pages.flatMap(({ pendingIds }) => [...pendingIds]),
      hasMore: isLoading || getNextCursor(pages.at(-1)) !== undefined,
      isLoading,
    };
    onChange();
  }

  function loadNextPage(): void {
    const cursor = getNextCursor(pages.at(-1));
    if (cursor !== undefined) {
      appendPage(cursor);
      targetPageCount = pages.length;
      isNextPageRequested = true;
      publishState();
    }
  }

  appendPage(null);
  return { getState: () => state, loadNextPage, stop: () => removePagesFrom(0) };
}
