import { isSuspended, type Message, type Room } from '@inkgrove/domain';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { FlatList, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { triggerHaptic } from '@/components/triggerHaptic';
import { ProgressSheet } from '@/features/reading-list/components/ProgressSheet';
import { useMembership } from '@/features/rooms/hooks/useMembership';
import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';

import { useMessageVisibility } from '../hooks/useMessageVisibility';
import { useProgressEditor } from '../hooks/useProgressEditor';
import { TimelineContext, type TimelineContextValue } from '../hooks/useTimelineContext';
import { updateDraft } from '../stores/draftStore';
import type { MessageRowData } from '../timeline/buildTimelineRows';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList } from './MessageList';
import { RoomFooter } from './RoomFooter';
import { RoomHeader } from './RoomHeader';
import { SpoilerBanner } from './SpoilerBanner';

export function RoomChat({ room }: { room: Room }): ReactElement {
  const session = useSession();
  const now = useNow();
  const isUserSuspended = useStore(session.userStore, (user) => isSuspended(user, now));
  const canPost = useMembership(room).isJoined && !isUserSuspended;
  const messageVisibility = useMessageVisibility(room);
  const { editedBookId, openEditor, closeEditor } = useProgressEditor(room.book);
  const [selectedRow, setSelectedRow] = useState<MessageRowData | null>(null);
  const [, setAuthorMessage] = useState<Message | null>(null);
  const listRef = useRef<FlatList>(null);
  const inputRef = useRef<TextInput>(null);

  const timelineContext = useMemo<TimelineContextValue>(
    () => ({
      ...messageVisibility,
      canPost,
      startReply: (message) => {
        triggerHaptic('selection');
        updateDraft(session, message.roomId, { replyToId: message.id });
        inputRef.current?.focus();
      },
      openMessageActions: setSelectedRow,
      openAuthorActions: setAuthorMessage,
    }),
    [session, messageVisibility, canPost],
  );

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <TimelineContext value={timelineContext}>
      <Screen header={<RoomHeader room={room} />}>
        <SpoilerBanner room={room} onSetProgress={openEditor} />
        <MessageList roomId={room.id} listRef={listRef} onScrollToLatest={scrollToLatest} />
        <RoomFooter
          room={room}
          inputRef={inputRef}
          onSend={scrollToLatest}
          onSetProgress={openEditor}
        />
      </Screen>
      {selectedRow && (
        <MessageActionsSheet
          row={selectedRow}
          canPost={canPost}
          onReply={timelineContext.startReply}
          onClose={() => setSelectedRow(null)}
        />
      )}
      <ProgressSheet bookId={editedBookId} onClose={closeEditor} />
    </TimelineContext>
  );
}
