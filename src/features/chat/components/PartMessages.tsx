import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/lib/errorMessages';
import { useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { createPartPager, omitPendingMessages } from '../api/messagePages';
import { useOwnReactionSync } from '../hooks/useReactions';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { useLoadedMessages, useQueuedEntries } from '../hooks/useTimelineRows';
import { getMessageCache } from '../stores/messageCache';
import { buildTimelineRows, type TimelineRow } from '../timeline/buildTimelineRows';
import { type ClubPart, isInPart } from '../timeline/clubParts';
import { listTimelineEntries } from '../timeline/listTimelineEntries';
import { LoadMessagesButton } from './LoadMessagesButton';
import { MessageSkeletons } from './MessageSkeletons';
import { renderTimelineRow } from './renderTimelineRow';
import { TimelineDivider } from './TimelineDivider';

interface PartMessagesProps {
  roomId: string;
  part: ClubPart;
  /** Renders overlays that must show the current state of a row. */
  renderOverlays: (rows: TimelineRow[]) => ReactNode;
}

/** The messages about one part of a club's book, from the first. The read position stays. */
export function PartMessages({ roomId, part, renderOverlays }: PartMessagesProps): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { visibility } = useTimelineContext();
  const { bookId, fromPercent } = part;
  const toPercent = part.milestone.percent;
  const pager = useMemo(
    () => createPartPager(session, roomId, { bookId, fromPercent, toPercent }),
    [session, roomId, bookId, fromPercent, toPercent],
  );
  const { data, error, isLoading, retry } = useLiveData(pager.subscribe);
  const loadedMessages = useLoadedMessages(roomId);
  const partMessages = useMemo(
    () => data && omitPendingMessages(data.items, data.pendingIds).reverse(),
    [data],
  );
  const { deliveredMessages } = useStore(getMessageCache(session, roomId), (state) => state.value);
  const queuedEntries = useQueuedEntries(roomId);
  const rows = useMemo(() => {
    const entries = listTimelineEntries(
      partMessages ?? loadedMessages,
      deliveredMessages,
      queuedEntries,
    );
    return buildTimelineRows(
      entries.filter(({ message }) => isInPart(message, part)),
      visibility,
    ).reverse();
  }, [partMessages, loadedMessages, deliveredMessages, queuedEntries, part, visibility]);
  useOwnReactionSync(roomId, partMessages ?? []);

  function renderFooter(): ReactElement | null {
    if (data === undefined || (data.hasNextPage && !isOnline)) {
      return <TimelineDivider label="More may load when you reconnect" />;
    }
    return data.hasNextPage ? (
      <LoadMessagesButton
        label="Show newer messages"
        isLoading={data.isLoadingNextPage}
        onPress={pager.loadNextPage}
      />
    ) : null;
  }

  if (isLoading) {
    return <MessageSkeletons />;
  }
  return (
    <>
      {isOnline && error !== null && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: 'Try again', onPress: retry }}
          className="mx-3.5 my-2"
        />
      )}
      <FlatList
        role="log"
        aria-label="Messages"
        data={rows}
        renderItem={renderTimelineRow}
        ListEmptyComponent={
          data ? (
            <EmptyState
              icon={MessagesSquare}
              title="Nothing about this part yet"
              message="Be the first to say what you thought."
            />
          ) : null
        }
        ListFooterComponent={renderFooter()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="grow pb-3"
      />
      {renderOverlays(rows)}
    </>
  );
}
