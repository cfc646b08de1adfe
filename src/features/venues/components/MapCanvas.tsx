import {
  type Coordinates,
  type GeoBounds,
  getMaxZoom,
  hasStreets,
  listPlacesInBounds,
  MIN_MAP_ZOOM,
  type Venue,
} from '@inkgrove/domain';
import { type ComponentType, type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import type { MapCamera, MapProps } from '@/services/map/MapProps';

import { useGeoData } from '../hooks/useGeoData';
import { useMapCamera } from '../hooks/useMapCamera';
import { layOutMapLabels, MIN_CITY_ZOOM } from '../layOutMapLabels';
import {
  centerCamera,
  frameCamera,
  getScreenRectangle,
  getVisibleBounds,
  getVisibleCenter,
  type MapFocus,
  type MapInsets,
  type MapViewport,
  ZOOM_TOLERANCE,
} from '../mapCamera';
import { clusterPins, type MapPin, type PinCluster, selectNextPin } from '../mapPin';
import type { Pin } from '../resolveUnlistedPin';
import { listControlRectangles, MapControls } from './MapControls';
import {
  createLandmarkMarker,
  createPinMarker,
  createTownMarker,
  createUserMarker,
} from './mapMarkers';

export interface MapContentProps {
  pins: readonly MapPin[];
  selectedPinId?: string | null;
  userPosition?: Coordinates | null;
  /** Framed in place of the pins, again whenever it is a new object. */
  focus?: MapFocus;
  isInteractive?: boolean;
  onSelectPin?: (pinId: string) => void;
  onSelectLandmark?: (venue: Venue) => void;
  onDropPin?: (pin: Pin) => void;
  onCenterChange?: (center: Coordinates) => void;
  /** Called with the uncovered part of the map, at first and after each move. */
  onBoundsChange?: (bounds: GeoBounds) => void;
}

interface MapCanvasProps extends MapContentProps {
  MapView: ComponentType<MapProps>;
  viewport: MapViewport;
  /** The edges that the controls stay clear of. */
  controlInsets: MapInsets;
  onError: (error: unknown) => void;
}

/** Below this zoom a fingertip covers several blocks. */
const MIN_EXACT_PIN_ZOOM = 13.5;
/** Labels this far off screen are drawn too, so that a short pan reveals no gap. */
const OVERSCAN = 48;
const MIN_ZOOM_BUTTONS_HEIGHT = 130;
const MAX_LABEL_CANDIDATE_COUNT = 200;

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const {
    MapView,
    viewport,
    pins,
    selectedPinId = null,
    isInteractive = true,
    controlInsets,
    onSelectPin,
    onDropPin,
    onBoundsChange,
  } = props;
  const { size, insets, areas } = viewport;
  const userPositions = props.userPosition ? [props.userPosition] : [];
  const [camera, setCamera] = useMapCamera(
    props.focus,
    pins.length > 0 ? pins : userPositions,
    viewport,
  );
  const { zoom } = camera;
  const { lat, lng } = camera.center;
  const visibleCenter = getVisibleCenter(camera, insets);
  const maxZoom = getMaxZoom(areas, visibleCenter);

  const { top, bottom } = insets;
  const { data: geoData } = useGeoData();
  const visibleData = useMemo(() => {
    if (!geoData) return { venues: [], towns: [] };
    const wholeMap = { size, insets: { top: 0, bottom: 0 } };
    const bounds = getVisibleBounds({ center: { lat, lng }, zoom }, wholeMap, OVERSCAN);
    return {
      venues:
        zoom < MIN_CITY_ZOOM
          ? []
          : listPlacesInBounds(geoData.venues, bounds, MAX_LABEL_CANDIDATE_COUNT),
      towns: listPlacesInBounds(geoData.towns, bounds, MAX_LABEL_CANDIDATE_COUNT),
    };
  }, [geoData, lat, lng, zoom, size]);
  const isFocus = (town: Coordinates): boolean =>
    town.lat === props.focus?.lat && town.lng === props.focus.lng;
  const uncoveredHeight = size.height - controlInsets.top - controlInsets.bottom;
  const hasZoomButtons = isInteractive && uncoveredHeight >= MIN_ZOOM_BUTTONS_HEIGHT;
  const screen = getScreenRectangle(camera, size);
  const { landmarks, townLabels } = layOutMapLabels(
    {
      venues: visibleData.venues,
      // The town that the map was asked to show keeps its name beside a larger neighbour.
      towns: [
        ...visibleData.towns.filter(isFocus),
        ...visibleData.towns.filter((town) => !isFocus(town)),
      ],
      pins: [...pins, ...userPositions],
      coveredRectangles: listControlRectangles(screen, controlInsets, hasZoomButtons),
    },
    zoom,
  );

  useEffect(() => {
    onBoundsChange?.(
      getVisibleBounds({ center: { lat, lng }, zoom }, { size, insets: { top, bottom } }),
    );
  }, [onBoundsChange, lat, lng, zoom, size, top, bottom]);

  function dropPin(position: Coordinates, isPreciseTap: boolean): void {
    const isExact = isPreciseTap && zoom >= MIN_EXACT_PIN_ZOOM && hasStreets(areas, position);
    onDropPin?.({ lat: position.lat, lng: position.lng, isApproximate: !isExact });
  }

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    props.onCenterChange?.(getVisibleCenter(nextCamera, insets));
  }

  function selectCluster(cluster: PinCluster): void {
    onSelectPin?.(selectNextPin(cluster, selectedPinId).id);
    const clusterCamera = frameCamera(cluster, viewport);
    if (cluster.length > 1 && clusterCamera.zoom > zoom) moveCamera(clusterCamera);
  }

  const markers = [
    ...clusterPins(pins, zoom).map((cluster) =>
      createPinMarker(
        cluster,
        cluster.some(({ id }) => id === selectedPinId),
        onSelectPin && (() => selectCluster(cluster)),
      ),
    ),
    ...userPositions.map(createUserMarker),
    ...landmarks.map((venue) => createLandmarkMarker(venue, props.onSelectLandmark)),
    ...townLabels.map((label) =>
      createTownMarker(label, onDropPin && ((position) => dropPin(position, false))),
    ),
  ];

  return (
    <>
      <View
        aria-hidden={!isInteractive}
        className="absolute inset-0"
        style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        <MapView
          size={size}
          camera={camera}
          minZoom={MIN_MAP_ZOOM}
          maxZoom={maxZoom}
          markers={markers}
          isInteractive={isInteractive}
          loadingPlaceholder={
            <SkeletonGroup label="Loading the map">
              <Skeleton className="rounded-none" style={size} />
            </SkeletonGroup>
          }
          onCameraChange={moveCamera}
          onPress={onDropPin && ((position) => dropPin(position, true))}
          onError={props.onError}
        />
      </View>
      <MapControls
        insets={controlInsets}
        hasZoomButtons={hasZoomButtons}
        canZoomIn={zoom < maxZoom - ZOOM_TOLERANCE}
        canZoomOut={zoom > MIN_MAP_ZOOM + ZOOM_TOLERANCE}
        onZoom={(zoomDelta) =>
          moveCamera(centerCamera(visibleCenter, Math.round(zoom) + zoomDelta, viewport))
        }
      />
    </>
  );
}
