import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, type ViewToken } from 'react-native';
import { useStore } from 'zustand';

import { mergeClassNames } from '@/components/mergeClassNames';
import { useIsOnline } from '@/lib/useIsOnline';

import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { findRowIndex, listRowMessages, type TimelineRow } from '../timeline/buildTimelineRows';
import { LoadMessagesButton } from './LoadMessagesButton';
import { renderTimelineRow } from './renderTimelineRow';

/** Within this offset from the newest row, the list follows new messages. */
const MAX_END_OFFSET = 80;
const PREFETCH_DISTANCE = 800;
const ROWS_PER_SCREEN = 14;
/** From the bottom of the screen (0) to its top (1). Leaves some context above the target row. */
const TARGET_VIEW_POSITION = 0.85;
const LAYOUT_DELAY_MS = 30;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 250 };
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0 };

interface MessageListProps {
  rows: TimelineRow[];
  hasOlder: boolean;
  /** The message that the list starts at, or null for its end. Remount the list to change it. */
  initialMessageId: string | null;
}

export function MessageList({ rows, hasOlder, initialMessageId }: MessageListProps): ReactElement {
  const { timelineStore } = useTimelineContext();
  const { pages, isLive, isAtEnd, setIsAtEnd, loadOlder, loadNewer, markMessagesShown } =
    useStore(timelineStore);
  const isOnline = useIsOnline();
  const isActive = useIsScreenActive();
  const listRef = useRef<FlatList<TimelineRow>>(null);
  const [initialIndex] = useState(() => findRowIndex(rows, initialMessageId));
  const [isPositioned, setIsPositioned] = useState(initialIndex === -1);
  const [viewableKeys, setViewableKeys] = useState<string[]>([]);
  // FlatList requires a callback that never changes.
  const [handleViewableChange] = useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken[] }): void =>
        setViewableKeys(viewableItems.map(({ key }) => key)),
  );

  // A list starts at its end, wherever an earlier one was when it unmounted.
  useEffect(() => setIsAtEnd(true), [setIsAtEnd]);

  useEffect(() => {
    if (isActive) {
      markMessagesShown(
        rows.filter(({ key }) => viewableKeys.includes(key)).flatMap(listRowMessages),
      );
    }
  }, [rows, viewableKeys, isActive, isLive, markMessagesShown]);

  /** Rows differ in height, so this waits until the list has measured those up to the target. */
  function scrollToInitialRow(): void {
    setTimeout(() => {
      const list = listRef.current;
      const index = findRowIndex(Array.from(list?.props.data ?? []), initialMessageId);
      setIsPositioned(true);
      if (index !== -1) {
        list?.scrollToIndex({ index, viewPosition: TARGET_VIEW_POSITION, animated: false });
      }
    }, LAYOUT_DELAY_MS);
  }

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    setIsAtEnd(contentOffset.y <= MAX_END_OFFSET);
    // `onEndReached` would page through a whole room whose messages collapse to one covered row.
    if (contentSize.height - layoutMeasurement.height - contentOffset.y < PREFETCH_DISTANCE) {
      loadOlder();
    }
    if (contentOffset.y < PREFETCH_DISTANCE) {
      loadNewer();
    }
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      role="log"
      aria-label="Messages"
      data={rows}
      renderItem={renderTimelineRow}
      ListHeaderComponent={
        pages?.hasNewer && isOnline ? (
          <LoadMessagesButton
            label="Show newer messages"
            isLoading={pages.isLoadingNewer || !isLive}
            onPress={loadNewer}
          />
        ) : null
      }
      ListFooterComponent={
        hasOlder ? (
          <LoadMessagesButton
            label="Show earlier messages"
            isLoading={pages?.isLoadingOlder === true || !isLive}
            onPress={loadOlder}
          />
        ) : null
      }
      initialNumToRender={Math.max(0, initialIndex) + ROWS_PER_SCREEN}
      // At its end, an inverted list shows new rows without scrolling. With this prop set there, each
      // new row would change the offset, and a burst would look like a reader who has scrolled up.
      maintainVisibleContentPosition={isAtEnd ? undefined : VISIBLE_CONTENT_POSITION}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableChange}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      className={mergeClassNames(!isPositioned && 'opacity-0')}
      contentContainerClassName="pt-3"
      onContentSizeChange={isPositioned ? undefined : scrollToInitialRow}
      onScrollToIndexFailed={scrollToInitialRow}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
    />
  );
}
