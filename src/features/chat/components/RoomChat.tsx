import type { Message, ReportTarget, Room } from '@inkgrove/domain';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { FlatList, TextInput } from 'react-native';

import { Screen } from '@/components/Screen';
import { triggerHaptic } from '@/components/triggerHaptic';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { ProgressSheet } from '@/features/reading-list/components/ProgressSheet';
import { useMembership } from '@/features/rooms/hooks/useMembership';
import { useSession } from '@/lib/session/useSession';

import { useMessageVisibility } from '../hooks/useMessageVisibility';
import { useProgressEditor } from '../hooks/useProgressEditor';
import { TimelineContext, type TimelineContextValue } from '../hooks/useTimelineContext';
import { updateDraft } from '../stores/draftStore';
import type { MessageRowData } from '../timeline/buildTimelineRows';
import { AuthorActionsSheet } from './AuthorActionsSheet';
import { MessageActionsSheet } from './MessageActionsSheet';
import { MessageList } from './MessageList';
import { RoomFooter } from './RoomFooter';
import { RoomHeader } from './RoomHeader';
import { SpoilerBanner } from './SpoilerBanner';

export function RoomChat({ room }: { room: Room }): ReactElement {
  const session = useSession();
  const isSuspended = useSuspensionEnd() !== null;
  const canPost = useMembership(room).isJoined && !isSuspended;
  const messageVisibility = useMessageVisibility(room);
  const { editedBookId, openEditor, closeEditor } = useProgressEditor(room.book);
  const [selectedRow, setSelectedRow] = useState<MessageRowData | null>(null);
  const [authorMessage, setAuthorMessage] = useState<Message | null>(null);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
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
          onReport={setReportTarget}
          onClose={() => setSelectedRow(null)}
        />
      )}
      {authorMessage && (
        <AuthorActionsSheet
          message={authorMessage}
          onReport={setReportTarget}
          onClose={() => setAuthorMessage(null)}
        />
      )}
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      <ProgressSheet bookId={editedBookId} onClose={closeEditor} />
    </TimelineContext>
  );
}
