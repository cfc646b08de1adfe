import { type Event, type GeoBounds, getEventPlace } from '@inkgrove/domain';
import List from 'lucide-react-native/icons/list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { OfflineNotice } from '@/components/OfflineNotice';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useFontScale } from '@/components/useFontScale';
import { VenueMap } from '@/features/venues/components/VenueMap';
import { useGeoData } from '@/features/venues/hooks/useGeoData';
import { useHomeArea } from '@/features/venues/hooks/useHomeArea';
import type { MapFocus } from '@/features/venues/mapCamera';
import type { MapPin } from '@/features/venues/mapPin';
import { useIsOnline } from '@/lib/useIsOnline';

import type { FilteredEvents } from '../hooks/useFilteredEvents';
import { useViewportEvents } from '../hooks/useViewportEvents';
import { EventCard } from './EventCard';
import { EventFilterBar } from './EventFilterBar';
import { EventMapPager } from './EventMapPager';
import { EventMapStatus } from './EventMapStatus';

interface EventMapViewProps {
  events: FilteredEvents;
  onChooseTown: () => void;
  onShowList: () => void;
}

const TOWN_ZOOM = 10;
const COUNTRY_ZOOM = 5;
const WORLD_FOCUS: MapFocus = { lat: 30, lng: 15, zoom: 2 };
/** The real panels depend on the pins in view, so measuring them would move the view in a loop. */
const CAMERA_INSETS = { top: 110, bottom: 200 };
/** The part of the bottom inset that grows with the font scale. */
const CARD_TEXT_HEIGHT = 120;

function listPins(events: Event[]): (MapPin & { event: Event; name: string })[] {
  return events.flatMap((event) => {
    const place = getEventPlace(event);
    return place ? [{ ...place, id: event.id, label: `Pin: ${event.title}`, event }] : [];
  });
}

/** Returns the filter's area, else the user's. Null until the user's area is known. */
function useAreaFocus({ areaCenter }: FilteredEvents): MapFocus | null {
  const { data: geoData, isPending } = useGeoData();
  const homeArea = useHomeArea(geoData);
  const { lat, lng } = areaCenter ?? homeArea ?? {};
  const zoom = areaCenter === null && homeArea?.isGuess ? COUNTRY_ZOOM : TOWN_ZOOM;
  // A new object would move the map back, so it changes only with its values.
  const focus = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng, zoom }),
    [lat, lng, zoom],
  );
  return focus ?? (isPending ? null : WORLD_FOCUS);
}

export function EventMapView({
  events,
  onChooseTown,
  onShowList,
}: EventMapViewProps): ReactElement {
  const { filter, position, getRole, now } = events;
  const safeAreaInsets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const addedTextHeight = (useFontScale() - 1) * CARD_TEXT_HEIGHT;
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);
  const [bounds, setBounds] = useState<GeoBounds | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  useAndroidBack(onShowList);

  // Nearby and Mine frame the events of their lists. The chosen town is only where the map opens.
  const isViewportFilter = filter === 'all' || filter === 'town';
  const areaFocus = useAreaFocus(events);
  const followsViewport = isViewportFilter && bounds !== null;
  const viewport = useViewportEvents(followsViewport ? bounds : null);
  const query = followsViewport ? viewport.query : events.query;
  const pagerPins = useMemo(() => listPins(query.items), [query.items]);
  const selectedIndex = Math.max(
    0,
    pagerPins.findIndex(({ id }) => id === selectedId),
  );
  const selectedPin = pagerPins[selectedIndex];
  const framesPins = !isViewportFilter && pagerPins.length > 0;

  /** Unlike a tapped pin, a framed one that the pager selects can be outside the viewport. */
  function stepToPin(index: number): void {
    const pinId = pagerPins[index]?.id ?? null;
    setSelectedId(pinId);
    setFocusedId(pinId);
  }

  return (
    <View className="flex-1 bg-background">
      <VenueMap
        pins={followsViewport ? listPins(viewport.loadedEvents) : pagerPins}
        selectedPinId={selectedPin?.id}
        onSelectPin={setSelectedId}
        focus={
          framesPins ? pagerPins.find(({ id }) => id === focusedId) : (areaFocus ?? WORLD_FOCUS)
        }
        userPosition={position}
        insets={{ top: topInset, bottom: bottomInset }}
        cameraInsets={{ ...CAMERA_INSETS, bottom: CAMERA_INSETS.bottom + addedTextHeight }}
        onBoundsChange={areaFocus ? setBounds : undefined}
      />
      <View
        className="absolute inset-x-0 top-0"
        style={[pointerEventStyles.boxNone, { paddingTop: safeAreaInsets.top + 12 }]}
        onLayout={({ nativeEvent }) => setTopInset(nativeEvent.layout.height)}
      >
        <EventFilterBar
          events={events}
          onChooseTown={onChooseTown}
          trailing={<IconButton icon={List} label="Show list" onPress={onShowList} />}
        />
        {!isOnline && pagerPins.length > 0 && <OfflineNotice />}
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
              count={pagerPins.length}
              query={query}
              onSelectIndex={stepToPin}
            />
            <EventCard
              event={selectedPin.event}
              userRole={getRole(selectedPin.event)}
              now={now}
              location={
                selectedPin.isApproximate
                  ? `${selectedPin.name} · approximate pin`
                  : selectedPin.name
              }
            />
          </>
        ) : (
          <EventMapStatus filter={filter} query={query} onShowList={onShowList} />
        )}
      </View>
    </View>
  );
}
