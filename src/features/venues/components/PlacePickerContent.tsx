import {
  type Coordinates,
  findTownsInQuery,
  type GeoData,
  isPublicVenue,
  type MeetingPlace,
  parseMapLocation,
  type UnlistedVenueInput,
} from '@inkgrove/domain';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { SearchField } from '@/components/SearchField';

import { usePlaceSelection } from '../hooks/usePlaceSelection';
import { resolveUnlistedPin } from '../resolveUnlistedPin';
import { PlacePanel } from './PlacePanel';
import { PlaceSearchResults } from './PlaceSearchResults';
import { PlaceSelectionDetails } from './PlaceSelectionDetails';
import { TownPicker } from './TownPicker';
import { UnlistedVenueFields } from './UnlistedVenueFields';
import { VenueMap } from './VenueMap';

interface PlacePickerContentProps {
  header: ReactNode;
  geoData: GeoData;
  initialPlace: MeetingPlace | null;
  earlierPlaces: readonly MeetingPlace[];
  form: UseFormReturn<UnlistedVenueInput>;
  onConfirm: (place: MeetingPlace) => void;
}

const PIN_ID = 'selection';

export function PlacePickerContent({
  header,
  geoData,
  initialPlace,
  earlierPlaces,
  form,
  onConfirm,
}: PlacePickerContentProps): ReactElement {
  const safeAreaInsets = useSafeAreaInsets();
  const picker = usePlaceSelection(geoData, initialPlace, (name) => form.setValue('name', name));
  const { query, selection, pendingPosition, mapCenter } = picker;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const isSearching = query.trim() !== '';
  const unlisted = useMemo(
    () =>
      selection.kind === 'unlisted'
        ? { position: selection, resolvedPin: resolveUnlistedPin(geoData.towns, selection) }
        : null,
    [geoData, selection],
  );
  const venue = selection.kind === 'venue' ? selection.venue : null;
  const pin = venue ?? unlisted?.resolvedPin.pin;
  const hasPositionText = unlisted !== null && unlisted.position.positionText.trim() !== '';

  function confirmSelection(): void {
    if (venue && isPublicVenue(venue)) onConfirm(venue);
    if (unlisted === null) return;
    const { name: area, timeZone } = unlisted.position.town;
    void form.handleSubmit(({ name }) =>
      onConfirm({ name, type: 'other', area, timeZone, ...unlisted.resolvedPin.pin }),
    )();
  }

  /** A short plus code is followed by its town, as in "RF22+4G Leeds". */
  function parsePendingText(text: string): Coordinates | null {
    const [namedTown] = findTownsInQuery(geoData.towns, text, { ...mapCenter, countryCode: '' });
    return parseMapLocation(text, namedTown ?? mapCenter);
  }

  // A pasted position that cannot be used must not be dropped without the host noticing.
  const isBlocked = venue
    ? !isPublicVenue(venue)
    : hasPositionText && unlisted.resolvedPin.problem !== null;
  const footer = pin ? (
    <Button label="Use this place" disabled={isBlocked} onPress={confirmSelection} />
  ) : (
    <Button label="Add your own place" icon={Plus} variant="secondary" onPress={picker.addPlace} />
  );

  return (
    <>
      <View aria-hidden={isSearching} className="flex-1">
        <VenueMap
          pins={
            pin ? [{ ...pin, id: PIN_ID, label: `Selected: ${venue?.name ?? 'your place'}` }] : []
          }
          selectedPinId={PIN_ID}
          focus={picker.focus}
          insets={{ top: headerHeight, bottom: panelHeight }}
          onSelectLandmark={picker.selectVenue}
          onDropPin={picker.dropPin}
          onCenterChange={picker.setMapCenter}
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
            onChangeText={picker.setQuery}
            className="mx-5 mb-2"
          />
        </View>
        {isSearching ? (
          <PlaceSearchResults geoData={geoData} picker={picker} />
        ) : (
          <PlacePanel footer={footer} onHeightChange={setPanelHeight}>
            {unlisted ? (
              <UnlistedVenueFields control={form.control} picker={picker} {...unlisted} />
            ) : (
              <PlaceSelectionDetails
                picker={picker}
                venues={geoData.venues}
                earlierPlaces={earlierPlaces}
              />
            )}
          </PlacePanel>
        )}
      </KeyboardAvoidingView>
      {pendingPosition && (
        <TownPicker
          title="Which town is it in?"
          message="Choose the town, so that readers there can find your meetup."
          position={pendingPosition.tappedPin ?? parsePendingText(pendingPosition.positionText)}
          onSelect={picker.setUnlistedTown}
          onClose={picker.cancelTownRequest}
        />
      )}
    </>
  );
}
