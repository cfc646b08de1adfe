import {
  cleanText,
  containsContactDetails,
  containsInvitationCode,
  getAuthorPercent,
  getRoomSubjectId,
  isPublicRoomId,
  messageBodySchema,
  type MessagePosition,
  type Room,
} from '@inkgrove/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Send from 'lucide-react-native/icons/send';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type Ref, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { BottomActionBar } from '@/components/BottomActionBar';
import { confirmAction } from '@/components/dialogs';
import { IconButton } from '@/components/IconButton';
import { IconText } from '@/components/IconText';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { useSession } from '@/lib/session/useSession';

import { useDraftPosition } from '../hooks/useDraftPosition';
import { useQuotedMessage } from '../hooks/useQuotedMessage';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { useLoadedMessages } from '../hooks/useTimelineRows';
import { getDraftStore, submitDraft, updateDraft } from '../stores/draftStore';
import { setStatedProgress } from '../stores/spoilerSettingsStore';
import { isInPart } from '../timeline/clubParts';
import { CharacterCounter } from './CharacterCounter';
import { MessageInput } from './MessageInput';
import { MessageQuote } from './MessageQuote';
import { PositionPicker } from './PositionPicker';
import { ProgressQuestionSheet } from './ProgressQuestionSheet';

function confirmContactDetails(roomId: string): Promise<boolean> {
  const audience = isPublicRoomId(roomId) ? 'Anyone on Inkgrove' : 'Everyone who joins';
  return confirmAction({
    icon: ShieldAlert,
    title: 'Share contact details?',
    message: `This looks like a phone number or an e-mail address. ${audience} can read this room.`,
    confirmLabel: 'Send anyway',
    cancelLabel: 'Edit message',
    isDestructive: true,
  });
}

export function Composer({
  room,
  inputRef,
}: {
  room: Room;
  inputRef: Ref<TextInput>;
}): ReactElement {
  const roomId = room.id;
  const session = useSession();
  const { timelineStore, openPart, showPart } = useTimelineContext();
  const draft = useStore(getDraftStore(session, roomId), (state) => state.value);
  const { body, replyToId } = draft;
  const loadedQuote = useLoadedMessages(roomId).find(({ id }) => id === replyToId);
  const quotedMessage = useQuotedMessage(roomId, replyToId, loadedQuote).data;
  const position = useDraftPosition(room, quotedMessage ?? null);
  const { book, selectedPercent, minPercent } = position;
  const [isAskingProgress, setIsAskingProgress] = useState(false);
  const isSpoiler = draft.isSpoiler || position.inheritsSpoilerMark;
  const hasInvitation = getRoomSubjectId(roomId, 'club') === null && containsInvitationCode(body);

  function showSentMessage(sentPosition: MessagePosition): void {
    const { isAtEnd, pages, showLatest } = timelineStore.getState();
    if (openPart !== null) {
      if (!isInPart({ ...sentPosition, roomId }, openPart)) {
        showPart(null);
        showLatest();
      }
    } else if (replyToId !== null && (!isAtEnd || pages?.hasNewer)) {
      showToast({
        message: 'Reply added at the end',
        action: { label: 'Show', onPress: showLatest },
      });
    } else {
      showLatest();
    }
  }

  async function sendDraft(progressPercent: number | null): Promise<void> {
    if (containsContactDetails(body) && !(await confirmContactDetails(roomId))) {
      return;
    }
    const sentPosition = { bookId: book?.id ?? null, progressPercent, isSpoiler };
    position.resetChoices();
    await submitDraft(session, roomId, sentPosition);
    showSentMessage(sentPosition);
  }

  function handleSend(): void {
    if (book !== null && selectedPercent === null) {
      setIsAskingProgress(true);
    } else {
      sendDraft(book === null ? null : selectedPercent).catch(showErrorToast);
    }
  }

  function sendWithAnswer(answeredBookId: string, statedPercent: number): void {
    setIsAskingProgress(false);
    setStatedProgress(session, answeredBookId, statedPercent).catch(showErrorToast);
    const { listVisibility } = session.userStore.getState();
    const percent = getAuthorPercent({ entry: null, statedPercent }, listVisibility) ?? 0;
    sendDraft(Math.max(percent, minPercent)).catch(showErrorToast);
  }

  return (
    <BottomActionBar>
      {replyToId !== null && (
        <View className="flex-row items-center gap-2">
          <MessageQuote
            roomId={roomId}
            messageId={replyToId}
            loadedMessage={loadedQuote}
            className="flex-1 bg-surface px-3"
          />
          <IconButton
            icon={X}
            label="Cancel reply"
            variant="muted"
            onPress={() => updateDraft(session, roomId, { replyToId: null })}
          />
        </View>
      )}
      <PositionPicker position={position} />
      {hasInvitation && (
        <IconText
          role="alert"
          icon={ShieldAlert}
          variant="footnote"
          color="danger"
          className="px-1"
        >
          Club invitations can’t be posted here. Share one outside Inkgrove.
        </IconText>
      )}
      {isSpoiler && (
        <IconText icon={EyeOff} variant="footnote" className="px-1">
          Marked as a spoiler. Others tap to read it.
        </IconText>
      )}
      <CharacterCounter length={cleanText(body).length} />
      <View className="flex-row items-end gap-2">
        {(book === null || draft.isSpoiler) && (
          <IconButton
            role="checkbox"
            aria-checked={isSpoiler}
            icon={EyeOff}
            label="Mark as a spoiler"
            disabled={position.inheritsSpoilerMark}
            className={isSpoiler ? 'mb-px border-primary bg-primary/20' : 'mb-px'}
            onPress={() => updateDraft(session, roomId, { isSpoiler: !isSpoiler })}
          />
        )}
        <MessageInput
          ref={inputRef}
          value={body}
          onChangeText={(text) => updateDraft(session, roomId, { body: text })}
        />
        <IconButton
          icon={Send}
          label="Send"
          variant="primary"
          disabled={hasInvitation || !messageBodySchema.safeParse(body).success}
          className="mb-px"
          onPress={handleSend}
        />
      </View>
      {book !== null && isAskingProgress && (
        <ProgressQuestionSheet
          book={book}
          onAnswer={(percent) => sendWithAnswer(book.id, percent)}
          onClose={() => setIsAskingProgress(false)}
        />
      )}
    </BottomActionBar>
  );
}
