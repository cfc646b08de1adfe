import { randomUUID } from 'node:crypto';

import {
  type Block,
  type CreateReportRequest,
  type FeedItem,
  type Follow,
  getBlockId,
  getFollowId,
  type ReportTarget,
} from '@inkgrove/domain';

import { buildBook } from './books';
import { createUniqueId } from './ids';

export function buildFollow(followerId: string, followeeId: string): Follow {
  return { id: getFollowId(followerId, followeeId), followerId, followeeId, createdAt: Date.now() };
}

export function buildBlock(blockerId: string, blockedId: string): Block {
  return {
    id: getBlockId(blockerId, blockedId),
    blockerId,
    blockedId,
    blockedHandle: 'Reader-4821',
    createdAt: Date.now(),
  };
}

export function buildFeedItem(overrides: Partial<FeedItem> & { userId: string }): FeedItem {
  const book = overrides.book ?? buildBook();
  return {
    id: createUniqueId('item'),
    actorId: createUniqueId('user'),
    actorHandle: 'elif.reads',
    actorLevel: 1,
    action: 'finished',
    bookId: book.id,
    book,
    percent: 100,
    rating: null,
    review: null,
    hasSpoilers: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Each request comes from an installation of its own. */
export function buildReportRequest(
  target: ReportTarget,
  overrides: Partial<CreateReportRequest> = {},
): CreateReportRequest {
  return {
    target,
    reason: 'spam',
    note: '',
    sourceMessage: null,
    installationId: randomUUID(),
    ...overrides,
  };
}
