import { MAX_MAP_ZOOM, TILE_SIZE_IN_PIXELS } from '@inkgrove/domain';
import { Fragment, type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { type MapPressEvent, Marker, type Region, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapMarker, MapProps } from './MapProps';
import {
  convertBoundsToCamera,
  convertCameraToRegion,
  convertRegionToCamera,
  toGoogleCamera,
} from './mapRegion';
import { prepareTileDirectory } from './prepareTileDirectory';
import { usePreparedTiles } from './usePreparedTiles';

function renderMarker(marker: MapMarker): ReactElement {
  return (
    <Marker
      key={marker.key}
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
      // Android reads `anchor` and iOS reads `centerOffset`.
      anchor={{ x: 0.5, y: 0.5 - marker.offsetY / marker.size.height }}
      centerOffset={{ x: 0, y: marker.offsetY }}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={marker.onPress}
    >
      <View collapsable={false} style={marker.size}>
        {marker.content}
      </View>
    </Marker>
  );
}

/**
 * On Android, react-native-maps 1.27 overwrites the marker at an index instead of inserting before
 * it, and later removes the wrong one or crashes. So a new set of markers replaces all of them.
 */
function renderMarkers(markers: MapMarker[]): ReactElement {
  const groupKey = Platform.OS === 'android' ? markers.map(({ key }) => key).join() : 'markers';
  return <Fragment key={groupKey}>{markers.map(renderMarker)}</Fragment>;
}

export function PhoneMap(props: MapProps): ReactElement {
  const { camera, size, isInteractive } = props;
  const isAndroid = Platform.OS === 'android';
  const tileDirectoryUri = usePreparedTiles(prepareTileDirectory, props.onError);
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef<MapCamera | null>(null);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  const moveToCamera = useEffectEvent(() => {
    if (camera === reportedCameraRef.current) return;
    if (!isAndroid) {
      const durationMs = isMotionReduced ? 0 : undefined;
      mapRef.current?.animateToRegion(convertCameraToRegion(camera, size), durationMs);
    } else if (isMotionReduced) {
      mapRef.current?.setCamera(toGoogleCamera(camera));
    } else {
      mapRef.current?.animateCamera(toGoogleCamera(camera));
    }
  });
  useEffect(() => {
    if (isReady) moveToCamera();
  }, [isReady, camera.center.lat, camera.center.lng, camera.zoom]);

  function handleRegionChange(region: Region): void {
    if (!isReady) return;
    reportedCameraRef.current = isAndroid
      ? convertBoundsToCamera(region, size)
      : convertRegionToCamera(region, size);
    props.onCameraChange(reportedCameraRef.current);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') {
      props.onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  if (tileDirectoryUri === undefined) return props.loadingPlaceholder;

  return (
    <MapView
      ref={mapRef}
      style={size}
      initialCamera={isAndroid ? toGoogleCamera(camera) : undefined}
      initialRegion={isAndroid ? undefined : convertCameraToRegion(camera, size)}
      mapType={isAndroid ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      // On iOS these props measure and set zoom on different scales; the caller's clamp applies.
      minZoomLevel={isAndroid ? props.minZoom : undefined}
      // Not `props.maxZoom`: Android runs a camera command before the props of the same render,
      // so the limit of the previous area would stop a move into a city.
      maxZoomLevel={isAndroid ? MAX_MAP_ZOOM : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {/* Offline mode reads only `tileCachePath`, and enlarges a parent of a missing tile. */}
      <UrlTile
        urlTemplate={`${tileDirectoryUri}/{z}/{x}/{y}`}
        tileCachePath={tileDirectoryUri}
        tileSize={TILE_SIZE_IN_PIXELS}
        offlineMode
        shouldReplaceMapContent
      />
      {renderMarkers(props.markers)}
    </MapView>
  );
}
