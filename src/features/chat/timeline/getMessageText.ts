import {
  END_PERCENT,
  getSafePercent,
  isQuarterPercent,
  maskSlurs,
  type Message,
} from '@inkgrove/domain';

function describeCover(message: Message): string {
  const percent = getSafePercent(message);
  if (percent === null || message.isSpoiler) {
    return 'Marked as a spoiler';
  }
  if (percent === END_PERCENT) {
    return 'For readers who finished';
  }
  return isQuarterPercent(percent) ? `Safe from ${percent}%` : `Written at ${percent}%`;
}

/** Returns the note beside an uncovered message's time, or null for a message that is always safe. */
export function describePosition(message: Message): string | null {
  const percent = getSafePercent(message);
  if (message.isSpoiler) {
    return 'spoiler';
  }
  if (percent === null || percent === 0) {
    return null;
  }
  if (percent === END_PERCENT) {
    return 'whole book';
  }
  return isQuarterPercent(percent) ? `from ${percent}%` : `at ${percent}%`;
}

/** The only source of the text that is drawn, read aloud or copied for a message. */
export function getMessageText(message: Message, isCovered: boolean): string {
  if (message.isDeleted) {
    return 'This message was deleted.';
  }
  if (message.hidden) {
    return 'This message was hidden after a report.';
  }
  return isCovered ? describeCover(message) : maskSlurs(message.body);
}
