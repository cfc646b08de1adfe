import { getEventPlace } from '@inkgrove/domain';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { useAndroidBack } from '@/components/useAndroidBack';
import { VenueMap } from '@/features/venues/components/VenueMap';
import { useIsOnline } from '@/lib/useIsOnline';

import type { FilteredEvents } from '../hooks/useFilteredEvents';
import { EventCard } from './EventCard';
import { EventFilterBar } from './EventFilterBar';
import { EventMapPager } from './EventMapPager';
import { EventMapStatus } from './EventMapStatus';

interface EventMapViewProps {
  events: FilteredEvents;
  onShowList: () => void;
}

export function EventMapView({ events, onShowList }: EventMapViewProps): ReactElement {
  const { filter, setFilter, position, query, getRole, now } = events;
  const safeAreaInsets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  useAndroidBack(onShowList);

  const pins = useMemo(
    () =>
      query.items.flatMap((event) => {
        const place = getEventPlace(event);
        return place ? [{ ...place, id: event.id, label: `Pin: ${event.title}`, event }] : [];
      }),
    [query.items],
  );
  const selectedIndex = Math.max(
    0,
    pins.findIndex(({ id }) => id === selectedId),
  );
  const selectedPin = pins[selectedIndex];

  /** Unlike a tapped pin, one that the pager selects can be outside the viewport. */
  function stepToPin(index: number): void {
    const pinId = pins[index]?.id ?? null;
    setSelectedId(pinId);
    setFocusedId(pinId);
  }

  return (
    <View className="flex-1 bg-background">
      <VenueMap
        pins={pins}
        selectedPinId={selectedPin?.id}
        onSelectPin={setSelectedId}
        focus={pins.find(({ id }) => id === focusedId)}
        userPosition={position}
        insets={{ top: topInset, bottom: bottomInset }}
      />
      <View
        className="absolute inset-x-0 top-0"
        style={[pointerEventStyles.boxNone, { paddingTop: safeAreaInsets.top + 12 }]}
        onLayout={({ nativeEvent }) => setTopInset(nativeEvent.layout.height)}
      >
        <EventFilterBar
          filter={filter}
          hasNearby={position !== null}
          onChange={setFilter}
          trailing={<IconButton icon={List} label="Show list" onPress={onShowList} />}
        />
        {!isOnline && pins.length > 0 && <OfflineNotice />}
      </View>
      <View
        className="absolute inset-x-0 bottom-0 gap-2 px-3.5 pb-8"
        style={pointerEventStyles.boxNone}
        onLayout={({ nativeEvent }) => setBottomInset(nativeEvent.layout.height)}
      >
        {selectedPin ? (
          <>
            <EventMapPager
              index={selectedIndex}
              count={pins.length}
              query={query}
              onSelectIndex={stepToPin}
            />
            <EventCard
              event={selectedPin.event}
              userRole={getRole(selectedPin.event)}
              now={now}
              location={selectedPin.name}
            />
          </>
        ) : (
          <EventMapStatus filter={filter} query={query} onShowList={onShowList} />
        )}
      </View>
    </View>
  );
}
