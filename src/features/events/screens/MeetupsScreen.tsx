import { type ReactElement, useState } from 'react';

import { EventListView } from '../components/EventListView';
import { EventMapView } from '../components/EventMapView';
import { useFilteredEvents } from '../hooks/useFilteredEvents';

export function MeetupsScreen(): ReactElement {
  const events = useFilteredEvents();
  const [isMapShown, setIsMapShown] = useState(false);

  return isMapShown ? (
    <EventMapView events={events} onShowList={() => setIsMapShown(false)} />
  ) : (
    <EventListView events={events} onShowMap={() => setIsMapShown(true)} />
  );
}
