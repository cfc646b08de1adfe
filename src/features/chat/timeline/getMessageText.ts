import { maskSlurs, type Message } from '@inkgrove/domain';

/** The only source of the text that is drawn, read aloud or copied for a message. */
export function getMessageText(
  message: Pick<Message, 'body' | 'progressPercent' | 'hidden' | 'isDeleted'>,
  isCovered: boolean,
): string {
  if (message.isDeleted) {
    return 'This message was deleted.';
  }
  if (message.hidden) {
    return 'This message was hidden after a report.';
  }
  return isCovered ? `Written at ${message.progressPercent}%` : maskSlurs(message.body);
}
