import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSkeletons } from '@/components/CardSkeletons';
import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { TabHeader } from '@/components/TabHeader';
import { LocationNotice } from '@/features/location/components/LocationNotice';
import { useIsOnline } from '@/lib/useIsOnline';

import { formatEventArea } from '../formatEventArea';
import { groupEvents } from '../groupEvents';
import type { FilteredEvents } from '../hooks/useFilteredEvents';
import { useOpenEventForm } from '../hooks/useOpenEventForm';
import { EventCard } from './EventCard';
import { EventFilterBar } from './EventFilterBar';
import { EventListEmptyState } from './EventListEmptyState';

interface EventListViewProps {
  events: FilteredEvents;
  onShowMap: () => void;
}

export function EventListView({ events, onShowMap }: EventListViewProps): ReactElement {
  const { filter, setFilter, position, query, getRole, now } = events;
  const openEventForm = useOpenEventForm();
  const isShowingCache = !useIsOnline() && query.items.length > 0;
  const actions = (
    <>
      <IconButton icon={MapIcon} label="Show map" onPress={onShowMap} />
      <IconButton icon={Plus} label="Create event" variant="primary" onPress={openEventForm} />
    </>
  );

  return (
    <Screen
      gradient="forest"
      edges={['top']}
      header={<TabHeader overline="Read together" title="Meetups" actions={actions} />}
      className="gap-1"
    >
      <EventFilterBar filter={filter} hasNearby={position !== null} onChange={setFilter} />
      {isShowingCache && <OfflineNotice />}
      <PagedList
        key={filter}
        query={{
          ...query,
          items: groupEvents(query.items, now),
          error: isShowingCache ? null : query.error,
        }}
        keyExtractor={({ event }) => event.id}
        gap={12}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<LocationNotice />}
        skeleton={<CardSkeletons />}
        emptyState={<EventListEmptyState filter={filter} onBrowse={() => setFilter('all')} />}
        renderItem={({ item: { event, sectionTitle } }) => (
          <View>
            {sectionTitle !== null && <SectionHeader title={sectionTitle} />}
            <EventCard
              event={event}
              userRole={getRole(event)}
              now={now}
              location={formatEventArea(event, position)}
            />
          </View>
        )}
      />
    </Screen>
  );
}
