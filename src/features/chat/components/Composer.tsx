import {
  cleanText,
  containsContactDetails,
  getAuthorPercent,
  inheritPosition,
  isPublicRoomId,
  listPositionChoices,
  messageBodySchema,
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

import { useBookProgress } from '../hooks/useBookProgress';
import { useQuotedMessage } from '../hooks/useQuotedMessage';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { useLoadedMessages } from '../hooks/useTimelineRows';
import { getDraftStore, submitDraft, updateDraft } from '../stores/draftStore';
import { setStatedProgress } from '../stores/spoilerSettingsStore';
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
  const { id: roomId, bookId, book } = room;
  const session = useSession();
  const { timelineStore } = useTimelineContext();
  const draft = useStore(getDraftStore(session, roomId), (state) => state.value);
  const { body, replyToId } = draft;
  const loadedQuote = useLoadedMessages(roomId).find(({ id }) => id === replyToId);
  const quotedMessage = useQuotedMessage(roomId, replyToId, loadedQuote).data;
  const { authorPercent } = useBookProgress(bookId);
  // Not part of the stored draft: a later visit, further on in the book, must start from the default.
  const [chosenPercent, setChosenPercent] = useState<number | null>(null);
  const [isAskingProgress, setIsAskingProgress] = useState(false);

  const startPosition = { roomId, bookId, progressPercent: 0, isSpoiler: false };
  const minPosition = quotedMessage ? inheritPosition(startPosition, quotedMessage) : startPosition;
  const minPercent = minPosition.progressPercent ?? 0;
  const choices = listPositionChoices(authorPercent ?? 0, minPercent);
  const defaultPercent = authorPercent === null ? null : Math.max(authorPercent, minPercent);
  const selectedPercent = choices.find((choice) => choice === chosenPercent) ?? defaultPercent;
  const isSpoiler = draft.isSpoiler || minPosition.isSpoiler;

  async function sendDraft(progressPercent: number | null): Promise<void> {
    if (containsContactDetails(body) && !(await confirmContactDetails(roomId))) {
      return;
    }
    setChosenPercent(null);
    await submitDraft(session, roomId, { bookId, progressPercent, isSpoiler });
    const { isAtEnd, pages, showLatest } = timelineStore.getState();
    if (replyToId !== null && (!isAtEnd || pages?.hasNewer)) {
      showToast({
        message: 'Reply added at the end',
        action: { label: 'Show', onPress: showLatest },
      });
    } else {
      showLatest();
    }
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
    setStatedProgress(session, answeredBookId, statedPercent);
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
      {book !== null && (
        <PositionPicker
          percents={choices}
          selectedPercent={selectedPercent}
          authorPercent={authorPercent}
          onSelect={setChosenPercent}
        />
      )}
      {isSpoiler && (
        <IconText icon={EyeOff} variant="footnote" className="px-1">
          Marked as a spoiler. Others tap to read it.
        </IconText>
      )}
      <CharacterCounter length={cleanText(body).length} />
      <View className="flex-row items-end gap-2">
        {book === null && (
          <IconButton
            role="checkbox"
            aria-checked={isSpoiler}
            icon={EyeOff}
            label="Mark as a spoiler"
            disabled={minPosition.isSpoiler}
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
          disabled={!messageBodySchema.safeParse(body).success}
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
