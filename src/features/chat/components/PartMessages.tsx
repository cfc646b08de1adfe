import type { Message } from '@inkgrove/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { getErrorMessage } from '@/lib/errorMessages';
import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { MAX_PART_MESSAGE_COUNT, subscribeToPartMessages } from '../api/messages';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { useLoadedMessages, useQueuedEntries } from '../hooks/useTimelineRows';
import { buildTimelineRows, type TimelineRow } from '../timeline/buildTimelineRows';
import { type ClubPart, isInPart } from '../timeline/clubParts';
import { listTimelineEntries } from '../timeline/listTimelineEntries';
import { MessageSkeletons } from './MessageSkeletons';
import { renderTimelineRow } from './renderTimelineRow';
import { TimelineDivider } from './TimelineDivider';

interface PartMessagesProps {
  roomId: string;
  part: ClubPart;
  /** Renders overlays that must show the current state of a row. */
  renderOverlays: (rows: TimelineRow[]) => ReactNode;
}

/** The messages about one part of a club's book, from the first. They leave the read position alone. */
export function PartMessages({ roomId, part, renderOverlays }: PartMessagesProps): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { visibility } = useTimelineContext();
  const { bookId, fromPercent } = part;
  const toPercent = part.milestone.percent;
  const { data, error, isLoading, retry } = useLiveData(
    useCallback<Subscribe<Message[]>>(
      (observer) =>
        subscribeToPartMessages(session, roomId, { bookId, fromPercent, toPercent }, observer),
      [session, roomId, bookId, fromPercent, toPercent],
    ),
  );
  const loadedMessages = useLoadedMessages(roomId);
  const queuedEntries = useQueuedEntries(roomId);
  const rows = useMemo(() => {
    const messages = data ? [...data].reverse() : loadedMessages;
    const entries = listTimelineEntries(messages, [], queuedEntries);
    return buildTimelineRows(
      entries.filter(({ message }) => isInPart(message, part)),
      visibility,
    ).reverse();
  }, [data, loadedMessages, queuedEntries, part, visibility]);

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
        ListFooterComponent={
          data?.length === MAX_PART_MESSAGE_COUNT || !data ? (
            <TimelineDivider
              label={
                data ? 'Later messages are in the whole chat' : 'More may load when you reconnect'
              }
            />
          ) : null
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="grow pb-3"
      />
      {renderOverlays(rows)}
    </>
  );
}
