import { isPublicVenue, type MeetingPlace, type UnlistedVenueInput } from '@inkgrove/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { SearchField } from '@/components/SearchField';

import type { GeoData } from '../hooks/useGeoData';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { PlacePanel } from './PlacePanel';
import { PlaceSearchResults } from './PlaceSearchResults';
import { PlaceSelectionDetails } from './PlaceSelectionDetails';
import { VenueMap } from './VenueMap';

interface PlacePickerContentProps {
  header: ReactNode;
  geoData: GeoData;
  initialPlace: MeetingPlace | null;
  form: UseFormReturn<UnlistedVenueInput>;
  onConfirm: (place: MeetingPlace) => void;
}

const PIN_ID = 'selection';

export function PlacePickerContent({
  header,
  geoData,
  initialPlace,
  form,
  onConfirm,
}: PlacePickerContentProps): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const { query, selection, focus, mapCenter, setQuery, setMapCenter, selectResult, dropPin } =
    usePlaceSelection(geoData, initialPlace);
  const search = usePlaceSearch(geoData, query, mapCenter);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const isSearching = query.trim() !== '';
  const venue = selection?.venue;

  function confirmSelection(): void {
    if (!venue || !isPublicVenue(venue)) return;
    if (selection.isUnlisted) void form.handleSubmit(({ name }) => onConfirm({ ...venue, name }))();
    else onConfirm(venue);
  }

  const footer = venue ? (
    <Button label="Use this place" disabled={!isPublicVenue(venue)} onPress={confirmSelection} />
  ) : (
    <Button
      label="Drop a pin here"
      icon={MapPin}
      variant="secondary"
      onPress={() => dropPin(mapCenter)}
    />
  );

  return (
    <>
      <View aria-hidden={isSearching} className="flex-1">
        <VenueMap
          pins={venue ? [{ ...venue, id: PIN_ID, label: `Selected: ${venue.name}` }] : []}
          selectedPinId={PIN_ID}
          focus={focus}
          insets={{ top: headerHeight, bottom: panelHeight }}
          onSelectLandmark={selectResult}
          onPressMap={dropPin}
          onCenterChange={setMapCenter}
        />
      </View>
      {isSearching && <View className="absolute inset-0 bg-background" />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, pointerEventStyles.boxNone]}
      >
        <View
          style={{ paddingTop: safeAreaInsets.top }}
          onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
        >
          {header}
          <SearchField
            placeholder="Search places"
            value={query}
            onChangeText={setQuery}
            className="mx-5 mb-2"
          />
        </View>
        {isSearching ? (
          <PlaceSearchResults
            {...search}
            origin={mapCenter}
            onSelect={selectResult}
            onDropPin={() => dropPin(mapCenter)}
          />
        ) : (
          <PlacePanel footer={footer} onHeightChange={setPanelHeight}>
            <PlaceSelectionDetails
              selection={selection}
              mapCenter={mapCenter}
              venues={geoData.venues}
              control={form.control}
              onSelect={selectResult}
            />
          </PlacePanel>
        )}
      </KeyboardAvoidingView>
    </>
  );
}
