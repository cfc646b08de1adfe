import { getEventPlace, type MeetingPlace } from '@inkgrove/domain';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/session/useSession';

import { fetchLatestHostedEvents } from '../api/eventLists';
import { EVENTS_QUERY_KEY } from '../eventQueryKeys';

const MAX_PLACE_COUNT = 3;

/** The venues of the user's latest events. They are only a shortcut, so a failure gives none. */
export function useEarlierPlaces(isEnabled: boolean): MeetingPlace[] {
  const session = useSession();
  const { data: events = [] } = useQuery({
    queryKey: [...EVENTS_QUERY_KEY, 'latestHosted'],
    queryFn: () => fetchLatestHostedEvents(session),
    enabled: isEnabled,
  });
  const places = events.flatMap((event) => getEventPlace(event) ?? []);
  return places
    .filter(
      (place, index) =>
        places.findIndex(({ name, area }) => name === place.name && area === place.area) === index,
    )
    .slice(0, MAX_PLACE_COUNT);
}
