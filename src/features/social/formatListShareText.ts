import {
  createWebLink,
  groupListEntries,
  LIST_STATUS_LABELS,
  type ListEntry,
  type ListStatus,
  sortListEntries,
  type User,
} from '@inkgrove/domain';

import { formatNumber } from '@/lib/formatNumbers';

import { STATUS_PRIORITY } from './statusPriority';

const MAX_BOOKS_PER_SECTION = 5;

function formatSection(status: ListStatus, entries: readonly ListEntry[]): string {
  const bookLines = sortListEntries(entries, 'recent')
    .slice(0, MAX_BOOKS_PER_SECTION)
    .map(({ book }) => `• ${book.title} by ${book.author}`);
  const omittedCount = entries.length - bookLines.length;
  const omissionLines = omittedCount > 0 ? [`and ${formatNumber(omittedCount)} more`] : [];
  return [LIST_STATUS_LABELS[status], ...bookLines, ...omissionLines].join('\n');
}

/** An anonymous user has no public profile, so their text has no link. */
export function formatListShareText(
  user: Pick<User, 'id' | 'handle' | 'isAnonymous'>,
  entries: readonly ListEntry[],
  webUrl: string,
): string {
  const groups = groupListEntries(entries);
  const sections = STATUS_PRIORITY.filter((status) => groups[status].length > 0).map((status) =>
    formatSection(status, groups[status]),
  );
  const linkLines = user.isAnonymous ? [] : [createWebLink(webUrl, 'reader', user.id)];
  return [`${user.handle}’s reading list on Inkgrove`, ...sections, ...linkLines].join('\n\n');
}
