import type { Coordinates, Event } from '@inkgrove/domain';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardSkeletons } from '@/components/CardSkeletons';
import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionHeader } from '@/components/SectionHeader';
import { TabHeader } from '@/components/TabHeader';
import { useIsOnline } from '@/lib/useIsOnline';

import { formatEventArea } from '../formatEventArea';
import { groupEvents } from '../groupEvents';
import type { FilteredEvents } from '../hooks/useFilteredEvents';
import { useOpenEventForm } from '../hooks/useOpenEventForm';
import { EventCard } from './EventCard';
import { EventFilterBar } from './EventFilterBar';
import { EventListEmptyState } from './EventListEmptyState';
import { EventListHeader } from './EventListHeader';

interface EventListViewProps {
  events: FilteredEvents;
  onChooseTown: () => void;
  onShowMap: () => void;
}

export function EventListView({
  events,
  onChooseTown,
  onShowMap,
}: EventListViewProps): ReactElement {
  const { filter, searchText, position, areaCenter, query, getRole, now } = events;
  const openEventForm = useOpenEventForm();
  const isShowingCache = !useIsOnline() && query.items.length > 0;
  // A distance from the middle of the chosen town says nothing about a meetup in that town.
  const getDistanceOrigin = ({ venueArea }: Event): Coordinates | null =>
    filter === 'town' && venueArea === events.town?.name ? position : (areaCenter ?? position);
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
      <SearchField
        placeholder="Search by title or book"
        value={searchText}
        onChangeText={events.setSearchText}
        className="mx-5 mb-1.5"
      />
      <EventFilterBar events={events} onChooseTown={onChooseTown} />
      {isShowingCache && <OfflineNotice />}
      <PagedList
        key={filter}
        query={{ ...query, items: groupEvents(query.items, now) }}
        keyExtractor={({ event }) => event.id}
        gap={12}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<EventListHeader events={events} onChooseTown={onChooseTown} />}
        skeleton={<CardSkeletons />}
        emptyState={<EventListEmptyState events={events} />}
        renderItem={({ item: { event, sectionTitle } }) => (
          <View>
            {sectionTitle !== null && <SectionHeader title={sectionTitle} />}
            <EventCard
              event={event}
              userRole={getRole(event)}
              now={now}
              location={formatEventArea(event, getDistanceOrigin(event))}
            />
          </View>
        )}
      />
    </Screen>
  );
}
