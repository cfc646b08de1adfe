import {
  type Club,
  END_PERCENT,
  getSafePercent,
  isQuarterPercent,
  maskSlurs,
  type Message,
} from '@inkgrove/domain';

import { findPastBook, listMilestones } from './clubParts';

/** A quarter or a milestone is chosen or rounded, so it does not say where the author is. */
function isPresetPercent(percent: number, { bookId }: Message, club: Club | null): boolean {
  return (
    isQuarterPercent(percent) ||
    listMilestones(club, bookId).some((item) => item.percent === percent)
  );
}

function describeCover(message: Message, club: Club | null): string {
  const percent = getSafePercent(message);
  const pastTitle = findPastBook(club, message.bookId)?.title;
  if (percent === null || message.isSpoiler) {
    return 'Marked as a spoiler';
  }
  if (percent === END_PERCENT) {
    return `For readers who finished${pastTitle ? ` ${pastTitle}` : ''}`;
  }
  const prefix = isPresetPercent(percent, message, club) ? 'Safe from' : 'Written at';
  return `${prefix} ${percent}%${pastTitle ? ` of ${pastTitle}` : ''}`;
}

/** Returns the note beside an uncovered message's time, or null for a message that is always safe. */
export function describePosition(message: Message, club: Club | null): string | null {
  const percent = getSafePercent(message);
  const pastTitle = findPastBook(club, message.bookId)?.title;
  if (message.isSpoiler) {
    return 'spoiler';
  }
  if (percent === null || percent === 0) {
    return null;
  }
  if (percent === END_PERCENT) {
    return pastTitle ? `all of ${pastTitle}` : 'whole book';
  }
  const prefix = isPresetPercent(percent, message, club) ? 'from' : 'at';
  return `${prefix} ${percent}%${pastTitle ? ` of ${pastTitle}` : ''}`;
}

/** The only source of the text that is drawn, read aloud or copied for a message. */
export function getMessageText(
  message: Message,
  isCovered: boolean,
  club: Club | null = null,
): string {
  if (message.isDeleted) {
    return 'This message was deleted.';
  }
  if (message.hidden) {
    return 'This message was hidden after a report.';
  }
  return isCovered ? describeCover(message, club) : maskSlurs(message.body);
}
