import { type Coordinates, getMaxZoom, MIN_MAP_ZOOM, type Venue } from '@inkgrove/domain';
import { type ComponentType, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';
import type { MapCamera, MapProps } from '@/services/map/MapProps';

import { useGeoData } from '../hooks/useGeoData';
import { useMapCamera } from '../hooks/useMapCamera';
import { layOutMapLabels, listVisible } from '../layOutMapLabels';
import {
  centerCamera,
  frameCamera,
  getVisibleCenter,
  type MapViewport,
  ZOOM_TOLERANCE,
} from '../mapCamera';
import { clusterPins, type MapPin, type PinCluster, selectNextPin } from '../mapPin';
import { MapControls } from './MapControls';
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
  focus?: Coordinates;
  isInteractive?: boolean;
  onSelectPin?: (pinId: string) => void;
  onSelectLandmark?: (venue: Venue) => void;
  onPressMap?: (position: Coordinates) => void;
  onCenterChange?: (center: Coordinates) => void;
}

interface MapCanvasProps extends MapContentProps {
  MapView: ComponentType<MapProps>;
  viewport: MapViewport;
  onError: (error: unknown) => void;
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const {
    MapView,
    viewport,
    pins,
    selectedPinId = null,
    isInteractive = true,
    onSelectPin,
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

  const { data: geoData } = useGeoData();
  const visibleData = useMemo(() => {
    const currentCamera = { center: { lat, lng }, zoom };
    return {
      venues: listVisible(geoData?.venues ?? [], currentCamera, size),
      towns: listVisible(geoData?.towns ?? [], currentCamera, size),
    };
  }, [geoData, lat, lng, zoom, size]);
  const { landmarks, townLabels } = layOutMapLabels(
    { ...visibleData, pins: [...pins, ...userPositions] },
    zoom,
  );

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
    ...townLabels.map((label) => createTownMarker(label, zoom, props.onPressMap)),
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
          onPress={props.onPressMap}
          onError={props.onError}
        />
      </View>
      <MapControls
        insets={insets}
        hasZoomButtons={isInteractive}
        canZoomIn={zoom < maxZoom - ZOOM_TOLERANCE}
        canZoomOut={zoom > MIN_MAP_ZOOM + ZOOM_TOLERANCE}
        onZoom={(zoomDelta) =>
          moveCamera(centerCamera(visibleCenter, Math.round(zoom) + zoomDelta, viewport))
        }
      />
    </>
  );
}
