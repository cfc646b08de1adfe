import {
  type AttendeeDetails,
  type CallableContract,
  type Event,
  eventDirectionsSchema,
  eventOnlineUrlSchema,
  eventSchema,
} from '@inkgrove/domain';

import { callFunction } from '@/lib/firebase/callFunction';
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

export const NO_ATTENDEE_DETAILS: AttendeeDetails = { onlineUrl: null, directions: null };

/** Emits once each document has answered. The rules admit the host and attendees only. */
export function subscribeToAttendeeDetails(
  { firebase }: Session,
  { id: eventId, mode }: Pick<Event, 'id' | 'mode'>,
  { onData, onError }: Observer<AttendeeDetails>,
): Unsubscribe {
  const isOnline = mode === 'online';
  let receivedDetails: Partial<AttendeeDetails> = isOnline ? {} : { onlineUrl: null };

  function addDetails(details: Partial<AttendeeDetails>): void {
    receivedDetails = { ...receivedDetails, ...details };
    const { onlineUrl, directions } = receivedDetails;
    if (onlineUrl !== undefined && directions !== undefined) {
      onData({ onlineUrl, directions });
    }
  }

  const stopUrlListener = isOnline
    ? subscribeToDocument(
        getDocumentReference(firebase, 'eventOnlineUrls', eventId),
        eventOnlineUrlSchema,
        { onData: (link) => addDetails({ onlineUrl: link?.url ?? null }), onError },
      )
    : null;
  const stopDirectionsListener = subscribeToDocument(
    getDocumentReference(firebase, 'eventDirections', eventId),
    eventDirectionsSchema,
    { onData: (directions) => addDetails({ directions: directions?.text ?? null }), onError },
  );
  return () => {
    stopUrlListener?.();
    stopDirectionsListener();
  };
}

/** Calls one of the callables that change an event or a seat. */
export function callEventFunction<Request>(
  session: Session,
  contract: CallableContract<Request, object>,
  request: Request,
): Promise<object> {
  return callFunction(session.firebase, contract, request);
}
