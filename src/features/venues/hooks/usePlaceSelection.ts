import {
  type Coordinates,
  type GeoData,
  getTypedVenueName,
  listNearestPlaces,
  listTownsAround,
  type MeetingPlace,
  type Town,
  type Venue,
} from '@inkgrove/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { type Pin, resolveUnlistedPin, type UnlistedPosition } from '../resolveUnlistedPin';
import { PRIME_MERIDIAN, useHomeArea } from './useHomeArea';

export type PlaceSelection =
  | { kind: 'none' }
  /** A listed venue, or one that the host has used before. */
  | { kind: 'venue'; venue: Venue | MeetingPlace }
  /** A town whose listed venues the host can look through. */
  | { kind: 'town'; town: Town }
  | ({ kind: 'unlisted' } & UnlistedPosition);

/** A position that waits for the host to choose its town. */
type PendingPosition = Omit<UnlistedPosition, 'town'>;

export interface PlaceSelectionState {
  query: string;
  selection: PlaceSelection;
  /** Non-null while the host is asked for the town. */
  pendingPosition: PendingPosition | null;
  /** The position that the map was last asked to show. */
  focus: Coordinates;
  mapCenter: Coordinates;
  setQuery: (query: string) => void;
  setMapCenter: (center: Coordinates) => void;
  selectVenue: (venue: Venue | MeetingPlace) => void;
  /** Selects a town from the search results. */
  selectTown: (town: Town) => void;
  /** Starts an unlisted venue with the query as its name, asking for the town if none is chosen. */
  addPlace: () => void;
  /** Opens an unlisted venue that was saved earlier for editing. */
  editPlace: (place: MeetingPlace) => void;
  dropPin: (pin: Pin) => void;
  setPositionText: (text: string) => void;
  requestTown: () => void;
  cancelTownRequest: () => void;
  /** Sets the town of the unlisted venue, and keeps the position that the host has entered. */
  setUnlistedTown: (town: Town) => void;
}

const NO_POSITION: PendingPosition = { tappedPin: null, positionText: '' };
const LISTED_VENUE_RADIUS_KM = 5;

export function usePlaceSelection(
  geoData: GeoData,
  initialPlace: MeetingPlace | null,
  setVenueName: (name: string) => void,
): PlaceSelectionState {
  const homeArea = useHomeArea(geoData);
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<PlaceSelection>(
    initialPlace ? { kind: 'venue', venue: initialPlace } : { kind: 'none' },
  );
  const [pendingPosition, setPendingPosition] = useState<PendingPosition | null>(null);
  const [requestedFocus, setRequestedFocus] = useState<Coordinates | null>(initialPlace);
  const [movedCenter, setMapCenter] = useState<Coordinates | null>(null);
  const focus = requestedFocus ?? homeArea ?? PRIME_MERIDIAN;
  const position: PendingPosition = selection.kind === 'unlisted' ? selection : NO_POSITION;

  function applySelection(nextSelection: PlaceSelection, { lat, lng }: Coordinates): void {
    Keyboard.dismiss();
    setQuery('');
    setPendingPosition(null);
    setSelection(nextSelection);
    setRequestedFocus({ lat, lng });
    setMapCenter(null);
  }

  function selectUnlisted(unlistedPosition: UnlistedPosition): void {
    const { pin } = resolveUnlistedPin(geoData.towns, unlistedPosition);
    applySelection({ kind: 'unlisted', ...unlistedPosition }, pin);
  }

  function selectTown(town: Town): void {
    const venueName = getTypedVenueName(geoData.towns, query, town);
    const nearbyOptions = { radiusKm: LISTED_VENUE_RADIUS_KM, limit: 1 };
    const hasListedVenues = listNearestPlaces(geoData.venues, town, nearbyOptions).length > 0;
    if (venueName !== null) setVenueName(venueName);
    if (venueName === null && hasListedVenues) applySelection({ kind: 'town', town }, town);
    else selectUnlisted({ town, ...NO_POSITION });
  }

  function setPosition(nextPosition: PendingPosition): void {
    if (selection.kind === 'unlisted') {
      const nextSelection = { ...selection, ...nextPosition };
      setQuery('');
      setSelection(nextSelection);
      // A tapped pin is in view already; a pasted one may not be.
      if (nextPosition.positionText !== '') {
        setRequestedFocus(resolveUnlistedPin(geoData.towns, nextSelection).pin);
      }
    } else if (selection.kind === 'town') {
      selectUnlisted({ town: selection.town, ...nextPosition });
    } else {
      setPendingPosition(nextPosition);
    }
  }

  function addPlace(): void {
    if (query.trim() !== '') setVenueName(query.trim());
    setPosition(position);
  }

  function editPlace({ name, area, lat, lng, isApproximate = false }: MeetingPlace): void {
    const tappedPin = { lat, lng, isApproximate };
    const town = listTownsAround(geoData.towns, tappedPin).find((nearby) => nearby.name === area);
    setVenueName(name);
    if (town) selectUnlisted({ town, tappedPin, positionText: '' });
    else setPendingPosition({ tappedPin, positionText: '' });
  }

  function setUnlistedTown(town: Town): void {
    const { tappedPin, positionText } = pendingPosition ?? position;
    selectUnlisted({ town, tappedPin, positionText });
  }

  return {
    query,
    selection,
    pendingPosition,
    focus,
    mapCenter: movedCenter ?? focus,
    setQuery,
    setMapCenter,
    selectVenue: (venue) => applySelection({ kind: 'venue', venue }, venue),
    selectTown,
    addPlace,
    editPlace,
    dropPin: (tappedPin) => setPosition({ tappedPin, positionText: '' }),
    setPositionText: (positionText) => setPosition({ tappedPin: null, positionText }),
    requestTown: () => setPendingPosition(position),
    cancelTownRequest: () => setPendingPosition(null),
    setUnlistedTown,
  };
}
