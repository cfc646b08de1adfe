import type { Event } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useSession } from '@/lib/session/useSession';

import { useEvent } from '../hooks/useEvent';
import { EventLoadingScreen } from './EventLoadingScreen';

interface EventLoaderProps {
  eventId: string;
  /** A host's screen refuses other users, and never starts from a list's possibly stale copy. */
  isHostOnly?: boolean;
  children: (event: Event) => ReactElement;
}

/** Renders the screen for a live event, or else its loading, error or not-found screen. */
export function EventLoader({
  eventId,
  isHostOnly = false,
  children,
}: EventLoaderProps): ReactElement {
  const { uid } = useSession();
  const { data: event, error, retry } = useEvent(eventId, !isHostOnly);

  if (event === undefined) {
    return <EventLoadingScreen error={error} onRetry={retry} />;
  }
  if (event !== null && (!isHostOnly || event.hostId === uid)) {
    return children(event);
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      {event === null ? (
        <NotFoundState title="Meetup not found" />
      ) : (
        <NotFoundState title="For the host only" message="Another reader hosts this meetup." />
      )}
    </ScrollScreen>
  );
}
