import {
  getRoomSubjectId,
  isMessageRemoved,
  type Message,
  type ReportSubject,
  type Room,
} from '@inkgrove/domain';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/showErrorToast';
import { triggerHaptic } from '@/components/triggerHaptic';
import { useClub } from '@/features/clubs/hooks/useClub';
import { ReportSheet } from '@/features/moderation/components/ReportSheet';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { useMembership } from '@/features/rooms/hooks/useMembership';
import { useSession } from '@/lib/session/useSession';

import { useMessageVisibility } from '../hooks/useMessageVisibility';
import { TimelineContext, type TimelineContextValue } from '../hooks/useTimelineContext';
import { useTimelineStore } from '../hooks/useTimelineStore';
import { updateDraft } from '../stores/draftStore';
import type { TimelineRow } from '../timeline/buildTimelineRows';
import { findClubPart } from '../timeline/clubParts';
import { AuthorActionsSheet } from './AuthorActionsSheet';
import { ClubPanel } from './ClubPanel';
import { MessageActionsSheet } from './MessageActionsSheet';
import { PartMessages } from './PartMessages';
import { RoomFooter } from './RoomFooter';
import { RoomHeader } from './RoomHeader';
import { SpoilerBanner } from './SpoilerBanner';
import { Timeline } from './Timeline';

interface RoomChatProps {
  room: Room;
  /** The message to open at, in place of the first unread one. */
  messageId?: string;
  /** In a club, the milestone whose messages are shown first, in place of the whole chat. */
  milestoneId?: string;
}

export function RoomChat({ room, messageId, milestoneId }: RoomChatProps): ReactElement {
  const session = useSession();
  const isSuspended = useSuspensionEnd() !== null;
  const canPost = useMembership(room).isJoined && !isSuspended;
  const timelineStore = useTimelineStore(room.id, messageId);
  const messageVisibility = useMessageVisibility(room.id);
  const clubId = getRoomSubjectId(room.id, 'club');
  const { club } = useClub(clubId);
  const [openMilestoneId, setOpenMilestoneId] = useState(milestoneId ?? null);
  const openPart = useMemo(() => findClubPart(club, openMilestoneId), [club, openMilestoneId]);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [authorMessage, setAuthorMessage] = useState<Message | null>(null);
  const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);
  const inputRef = useRef<TextInput>(null);

  const timelineContext = useMemo<TimelineContextValue>(
    () => ({
      ...messageVisibility,
      timelineStore,
      canPost,
      club,
      openPart,
      showPart: setOpenMilestoneId,
      showMessage: (id) => {
        setOpenMilestoneId(null);
        timelineStore.getState().showMessage(id).catch(showErrorToast);
      },
      startReply: (message) => {
        triggerHaptic('selection');
        updateDraft(session, message.roomId, { replyToId: message.id });
        inputRef.current?.focus();
      },
      openMessageActions: ({ id }) => setSelectedId(id),
      openAuthorActions: setAuthorMessage,
    }),
    [session, timelineStore, messageVisibility, canPost, club, openPart],
  );

  /** The sheet acts on the message as it is now, and closes when that is removed. */
  function renderMessageActions(rows: TimelineRow[]): ReactElement | null {
    const row = rows.find(({ key }) => key === selectedId);
    return row?.type === 'message' && !isMessageRemoved(row.data.message) ? (
      <MessageActionsSheet
        row={row.data}
        canPost={canPost}
        onReply={timelineContext.startReply}
        onReport={setReportSubject}
        onClose={() => setSelectedId(null)}
      />
    ) : null;
  }

  return (
    <TimelineContext value={timelineContext}>
      <Screen header={<RoomHeader room={room} />}>
        {room.book && <SpoilerBanner key={room.book.id} roomId={room.id} book={room.book} />}
        {club && <ClubPanel club={club} />}
        {openPart ? (
          <PartMessages roomId={room.id} part={openPart} renderOverlays={renderMessageActions} />
        ) : (
          <Timeline roomId={room.id} renderOverlays={renderMessageActions} />
        )}
        <RoomFooter room={room} inputRef={inputRef} />
      </Screen>
      {authorMessage && (
        <AuthorActionsSheet
          message={authorMessage}
          onReport={setReportSubject}
          onClose={() => setAuthorMessage(null)}
        />
      )}
      <ReportSheet target={reportSubject} onClose={() => setReportSubject(null)} />
    </TimelineContext>
  );
}
