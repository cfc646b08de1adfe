import {
  calculateProgressPercent,
  containsContactDetails,
  type JournalNote,
  type ListEntry,
  MAX_MESSAGE_LENGTH,
} from '@inkgrove/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { confirmAction } from '@/components/dialogs';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { sendMessage } from '@/features/chat/stores/messageQueue';
import { useOpenBookRoom } from '@/features/rooms/hooks/useOpenBookRoom';
import { openRoom } from '@/features/rooms/openRoom';
import { getMembershipStore } from '@/features/rooms/stores/membershipStore';
import { formatNumber } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';

/** A quote without a page can be from anywhere up to the reader's own position. */
function getQuotePercent({ page }: JournalNote, { totalPages, percent }: ListEntry): number {
  return page === null || totalPages === null
    ? percent
    : calculateProgressPercent(page, totalPages);
}

/** Asks, then joins the book's room and sends the quote at its position. */
export function useSendQuote(
  quote: JournalNote,
  entry: ListEntry,
  onSent: () => void,
): { sendQuote: () => Promise<void>; isSending: boolean } {
  const session = useSession();
  const body = `“${quote.text}”`;
  const progressPercent = getQuotePercent(quote, entry);

  async function postInRoom(roomId: string): Promise<void> {
    await getMembershipStore(session).getState().joinRoom(roomId);
    // The room can be that of another spelling of the book, so the message names no book of its own.
    await sendMessage(session, {
      roomId,
      body,
      bookId: null,
      progressPercent,
      replyToId: null,
      isSpoiler: false,
    });
    onSent();
    openRoom(roomId);
  }

  const { openBookRoom, openingBookId } = useOpenBookRoom(
    (roomId) => void postInRoom(roomId).catch(showErrorToast),
  );

  async function sendQuote(): Promise<void> {
    if (body.length > MAX_MESSAGE_LENGTH) {
      showToast({
        tone: 'error',
        message: `This quote is too long. A message holds ${formatNumber(MAX_MESSAGE_LENGTH)} characters.`,
      });
      return;
    }
    const warning = containsContactDetails(body) ? ' It seems to hold contact details.' : '';
    const isConfirmed = await confirmAction({
      icon: MessagesSquare,
      title: 'Send this quote?',
      message: `You join the room, and anyone on Inkgrove can read it there. It’s marked safe from ${progressPercent}%.${warning}`,
      confirmLabel: 'Send quote',
    });
    if (isConfirmed) {
      openBookRoom(entry.book);
    }
  }

  return { sendQuote, isSending: openingBookId !== null };
}
