import { AppError, MAX_BLOCKED_USERS } from '@inkgrove/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showRollbackToast } from '@/components/showRollbackToast';
import type { Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';
import { createPersistedStore } from '@/lib/storage/createPersistedStore';

import { deleteBlock, subscribeToBlocks, subscribeToHiddenHosts, writeBlock } from './api';

const blockedUserSchema = z.object({ userId: z.string(), handle: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

const blockChangeSchema = blockedUserSchema.extend({ isBlocked: z.boolean() });
type BlockChange = z.infer<typeof blockChangeSchema>;

export interface BlockState {
  /** Includes queued changes. Null until the device cache or the server has answered. */
  blockedUsers: BlockedUser[] | null;
  /** Keeps its identity until its members change. */
  blockedUserIds: ReadonlySet<string>;
  /** The hosts who have blocked the user. Only their events are left out. */
  blockingHostIds: string[];
  error: unknown;
  blockUser: (user: BlockedUser) => Promise<void>;
  unblockUser: (user: BlockedUser) => Promise<void>;
  restartListener: () => void;
}

function applyChange(
  blockedUsers: BlockedUser[] | null,
  { isBlocked, ...user }: BlockChange,
): BlockedUser[] {
  const otherUsers = (blockedUsers ?? []).filter(({ userId }) => userId !== user.userId);
  return isBlocked ? [...otherUsers, user] : otherUsers;
}

function syncBlockingHosts(session: Session, store: StoreApi<BlockState>): void {
  const cache = createPersistedStore(
    session.storage.cache,
    'blocking/blockingHostIds',
    z.array(z.string()),
    [],
  );
  cache.subscribe(({ value }) => store.setState({ blockingHostIds: value }));
  session.onDispose(
    subscribeToHiddenHosts(session, {
      onData: (hosts) => cache.getState().updateValue(() => hosts.map(({ hostId }) => hostId)),
      onError: (error) => reportError('subscribeToHiddenHosts', error),
    }),
  );
}

function createBlockStore(session: Session): StoreApi<BlockState> {
  const store: StoreApi<BlockState> = createStore<BlockState>(() => ({
    blockedUsers: null,
    blockedUserIds: new Set(),
    blockingHostIds: [],
    error: null,
    blockUser: (user) => enqueueChange(user, true),
    unblockUser: (user) => enqueueChange(user, false),
    restartListener,
  }));
  const cache = createPersistedStore(
    session.storage.cache,
    'blocking/blockedUsers',
    z.array(blockedUserSchema).nullable(),
    null,
  );
  // Changes do not coalesce: a block that is undone offline must still end the follows.
  const queue = session.outbox.registerHandler<BlockChange>({
    kind: 'block',
    payloadSchema: blockChangeSchema,
    send: ({ userId, handle, isBlocked }) =>
      isBlocked ? writeBlock(session, userId, handle) : deleteBlock(session, userId),
    // The rules deny an active user's block only when the blocked user is deleted.
    inspectTarget: ({ isBlocked }) => Promise.resolve(isBlocked ? 'user_not_found' : null),
    onDelivered: (change) => cache.getState().updateValue((users) => applyChange(users, change)),
    onRolledBack: (_change, reason) =>
      showRollbackToast('Your blocked readers weren’t updated', reason),
  });

  async function enqueueChange({ userId, handle }: BlockedUser, isBlocked: boolean): Promise<void> {
    if (isBlocked && store.getState().blockedUserIds.size >= MAX_BLOCKED_USERS) {
      throw new AppError('block_limit', `the user has blocked ${MAX_BLOCKED_USERS} users`);
    }
    await queue.enqueueOperation(userId, { userId, handle, isBlocked });
  }

  function publishBlockedUsers(): void {
    const changes = queue.store.getState().operations.map(({ payload }) => payload);
    const blockedUsers = changes.reduce(applyChange, cache.getState().value);
    const nextIds = (blockedUsers ?? []).map(({ userId }) => userId);
    const previousIds = store.getState().blockedUserIds;
    const hasSameIds =
      nextIds.length === previousIds.size && nextIds.every((id) => previousIds.has(id));
    store.setState({ blockedUsers, blockedUserIds: hasSameIds ? previousIds : new Set(nextIds) });
  }

  function startListener(): Unsubscribe {
    return subscribeToBlocks(session, {
      onData: (blocks) => {
        const users = blocks.map((block) => ({
          userId: block.blockedId,
          handle: block.blockedHandle,
        }));
        cache.getState().updateValue(() => users);
        store.setState({ error: null });
      },
      onError: (error) => store.setState({ error }),
    });
  }

  function restartListener(): void {
    stopListener();
    store.setState({ error: null });
    stopListener = startListener();
  }

  cache.subscribe(publishBlockedUsers);
  queue.store.subscribe(publishBlockedUsers);
  let stopListener = startListener();
  session.onDispose(() => stopListener());
  syncBlockingHosts(session, store);
  return store;
}

export const getBlockStore = memoizePerSession(createBlockStore);
