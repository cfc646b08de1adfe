import { type Book, END_PERCENT } from '@inkgrove/domain';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Chip } from '@/components/Chip';
import { IconText } from '@/components/IconText';
import { PressableScale } from '@/components/PressableScale';
import { showErrorToast } from '@/components/showErrorToast';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { ProgressSheet } from '@/features/reading-list/components/ProgressSheet';
import { OpenedMessagesNotice } from '@/features/rooms/components/OpenedMessagesNotice';
import { useSession } from '@/lib/session/useSession';

import { useBookProgress } from '../hooks/useBookProgress';
import { useShowsAllMessages } from '../hooks/useMessageVisibility';
import { useTimelineContext } from '../hooks/useTimelineContext';
import { setStatedProgress } from '../stores/spoilerSettingsStore';
import { ProgressQuestionSheet } from './ProgressQuestionSheet';

function BannerButton({
  onPress,
  ...badgeProps
}: ComponentProps<typeof Badge> & { onPress: () => void }): ReactElement {
  return (
    <PressableScale
      aria-label={badgeProps.label}
      className="min-h-11 max-w-full justify-center self-center px-3.5 py-2"
      onPress={onPress}
    >
      <Badge {...badgeProps} className="px-3 py-1.5" />
    </PressableScale>
  );
}

interface ProgressQuestionProps {
  onAnswer: (percent: number) => void;
  onReading: () => void;
}

function ProgressQuestion({ onAnswer, onReading }: ProgressQuestionProps): ReactElement {
  return (
    <View className="mx-3.5 my-2 gap-2.5 rounded-field border border-border bg-surface p-3">
      <IconText icon={ShieldCheck} color="default">
        Spoilers are hidden. Where are you in this book?
      </IconText>
      <View className="flex-row flex-wrap gap-2">
        <Chip label="Not started" className="grow px-2.5" onPress={() => onAnswer(0)} />
        <Chip label="Reading" className="grow px-2.5" onPress={onReading} />
        <Chip label="Finished" className="grow px-2.5" onPress={() => onAnswer(END_PERCENT)} />
      </View>
    </View>
  );
}

function describeProtection(readPercent: number | null): string {
  if (readPercent === END_PERCENT) {
    return 'You’ve finished this book';
  }
  return readPercent
    ? `Spoilers hidden past your ${readPercent}%`
    : 'Spoilers hidden until you start';
}

/** Says what is covered in a room about `book`, and lets the user change their progress. */
export function SpoilerBanner({
  roomId,
  book,
}: {
  roomId: string;
  book: Book;
}): ReactElement | null {
  const session = useSession();
  const { showMessage } = useTimelineContext();
  const { isLoaded, isListed, readPercent } = useBookProgress(book.id);
  const [showsAllMessages, setShowsAllMessages] = useShowsAllMessages(roomId);
  const [openSheet, setOpenSheet] = useState<'entry' | 'status' | 'position' | null>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const closeSheet = (): void => setOpenSheet(null);

  function saveAnswer(percent: number): void {
    setStatedProgress(session, book.id, percent).catch(showErrorToast);
    closeSheet();
  }

  function renderStatus(): ReactElement | null {
    if (isListed && readPercent === END_PERCENT) {
      return null;
    }
    if (showsAllMessages) {
      return (
        <BannerButton
          icon={Eye}
          tone="warning"
          label="Spoilers are showing. Tap to hide"
          onPress={() => setShowsAllMessages(false)}
        />
      );
    }
    // Above the keyboard of a small phone, the question would leave no height for messages.
    if (readPercent === null && !isKeyboardVisible) {
      return <ProgressQuestion onAnswer={saveAnswer} onReading={() => setOpenSheet('position')} />;
    }
    return (
      <BannerButton
        icon={ShieldCheck}
        label={describeProtection(readPercent)}
        onPress={() => setOpenSheet(isListed ? 'entry' : 'status')}
      />
    );
  }

  if (!isLoaded) {
    return null;
  }
  return (
    <>
      {renderStatus()}
      {!showsAllMessages && (
        <OpenedMessagesNotice
          roomId={roomId}
          bookId={book.id}
          readPercent={readPercent ?? 0}
          className="mx-3.5 my-1"
          onShowMessage={showMessage}
        />
      )}
      <ProgressSheet bookId={openSheet === 'entry' ? book.id : null} onClose={closeSheet} />
      {(openSheet === 'status' || openSheet === 'position') && (
        <ProgressQuestionSheet
          book={book}
          isReading={openSheet === 'position'}
          onAnswer={saveAnswer}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
