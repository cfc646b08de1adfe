import {
  AppError,
  changeHandleContract,
  emailAccountSchema,
  type StarEvent,
  starEventSchema,
} from '@inkgrove/domain';
import { limit, orderBy, type Query, query, where } from 'firebase/firestore';

import { createNewItemFilter } from '@/lib/createNewItemFilter';
import { callFunction } from '@/lib/firebase/callFunction';
import {
  fetchDocuments,
  fetchPage,
  type Page,
  type PageCursor,
} from '@/lib/firebase/fetchDocuments';
import { getCollection } from '@/lib/firebase/references';
import { subscribeToQuery, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';

const HISTORY_PAGE_SIZE = 30;
const LIVE_STAR_EVENT_LIMIT = 3;

function queryStarEvents(session: Session): Query {
  return query(
    getCollection(session.firebase, 'starEvents'),
    where('userId', '==', session.uid),
    orderBy('createdAt', 'desc'),
  );
}

export function fetchStarEventPage(session: Session, cursor: PageCursor): Promise<Page<StarEvent>> {
  return fetchPage(queryStarEvents(session), starEventSchema, HISTORY_PAGE_SIZE, cursor);
}

/** Calls `onAward` for each star event that is created while subscribed. */
export function subscribeToStarAwards(
  session: Session,
  onAward: (starEvent: StarEvent) => void,
): Unsubscribe {
  const filterNewItems = createNewItemFilter<StarEvent>();
  return subscribeToQuery(
    query(queryStarEvents(session), limit(LIVE_STAR_EVENT_LIMIT)),
    starEventSchema,
    {
      onData: (starEvents) => filterNewItems(starEvents).forEach(onAward),
      onError: (error) => reportError('subscribeToStarAwards', error),
    },
  );
}

export async function changeHandle(session: Session, handle: string): Promise<void> {
  await callFunction(session.firebase, changeHandleContract, { handle });
}

export async function fetchLinkedEmail({ firebase, uid }: Session): Promise<string> {
  const [account] = await fetchDocuments(
    query(getCollection(firebase, 'emailAccounts'), where('userId', '==', uid), limit(1)),
    emailAccountSchema,
  );
  if (account === undefined) {
    throw new AppError('account_not_linked', `user ${uid} has no e-mail account`);
  }
  return account.email;
}
