import { type Event, eventOnlineUrlSchema, eventSchema } from '@inkgrove/domain';

import { fetchDocument } from '@/lib/firebase/fetchDocuments';
import { getDocumentReference } from '@/lib/firebase/references';
import { type Observer, subscribeToDocument, type Unsubscribe } from '@/lib/firebase/subscriptions';
import { getErrorReason } from '@/lib/getErrorReason';
import type { Session } from '@/lib/session/Session';

function isHiddenEventError(error: unknown): boolean {
  return getErrorReason(error) === 'permission_denied';
}

/** Returns null for a missing or hidden event. */
export async function fetchEvent(session: Session, eventId: string): Promise<Event | null> {
  try {
    return await fetchDocument(
      getDocumentReference(session.firebase, 'events', eventId),
      eventSchema,
    );
  } catch (error) {
    if (isHiddenEventError(error)) {
      return null;
    }
    throw error;
  }
}

/** Emits null for a missing or hidden event. */
export function subscribeToEvent(
  session: Session,
  eventId: string,
  { onData, onError }: Observer<Event | null>,
): Unsubscribe {
  return subscribeToDocument(
    getDocumentReference(session.firebase, 'events', eventId),
    eventSchema,
    {
      onData,
      onError: (error) => (isHiddenEventError(error) ? onData(null) : onError(error)),
    },
  );
}

/** The rules admit the host and attendees only. */
export function subscribeToOnlineUrl(
  session: Session,
  eventId: string,
  observer: Observer<string | null>,
): Unsubscribe {
  const reference = getDocumentReference(session.firebase, 'eventOnlineUrls', eventId);
  return subscribeToDocument(
    reference,
    eventOnlineUrlSchema.transform(({ url }) => url),
    observer,
  );
}
