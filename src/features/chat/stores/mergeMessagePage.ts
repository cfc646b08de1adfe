import type { Message } from '@inkgrove/domain';

/** Follows the query's order: `sentAt`, then the document id. */
export function isOlder(message: Message, other: Message): boolean {
  return message.sentAt === other.sentAt ? message.id < other.id : message.sentAt < other.sentAt;
}

/**
 * Replaces the part of `messages` that `page` spans, from just before `cursor` (or the newest
 * message) down to the page's oldest message. Both arrays are newest first.
 */
export function mergeMessagePage(
  messages: Message[],
  page: Message[],
  cursor: Message | null,
): Message[] {
  const oldestInPage = page.at(-1);
  return [
    ...(cursor ? messages.filter((message) => !isOlder(message, cursor)) : []),
    ...page,
    ...(oldestInPage ? messages.filter((message) => isOlder(message, oldestInPage)) : []),
  ];
}

/** False when messages that neither array holds may lie between the two. */
export function overlapsMessages(page: Message[], messages: Message[]): boolean {
  const oldestInPage = page.at(-1);
  const [newestMessage] = messages;
  return (
    oldestInPage !== undefined &&
    newestMessage !== undefined &&
    !isOlder(newestMessage, oldestInPage)
  );
}
