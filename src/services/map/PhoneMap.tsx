import { MAX_MAP_ZOOM, TILE_SIZE_IN_PIXELS } from '@inkgrove/domain';
import { useIsFocused } from 'expo-router';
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
import { type ExtractedTiles, useExtractedTiles } from './useExtractedTiles';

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

function NativeMap(props: MapProps & { tiles: ExtractedTiles }): ReactElement {
  const { camera, size, isInteractive, tiles } = props;
  const isAndroid = Platform.OS === 'android';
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
        // A new template is never requested, but makes both platforms read the files again.
        urlTemplate={`${tiles.directoryUri}/{z}/{x}/{y}?revision=${tiles.revision}`}
        tileCachePath={tiles.directoryUri}
        tileSize={TILE_SIZE_IN_PIXELS}
        offlineMode
        shouldReplaceMapContent
      />
      {renderMarkers(props.markers)}
    </MapView>
  );
}

/** Counts the times that the screen has regained the focus. */
function useRefocusCount(): number {
  const isFocused = useIsFocused();
  const [focus, setFocus] = useState({ isFocused, refocusCount: 0 });
  if (isFocused !== focus.isFocused) {
    setFocus({ isFocused, refocusCount: focus.refocusCount + (isFocused ? 1 : 0) });
  }
  return focus.refocusCount;
}

export function PhoneMap(props: MapProps): ReactElement {
  const tiles = useExtractedTiles(props);
  const refocusCount = useRefocusCount();
  if (tiles === null) return props.loadingPlaceholder;

  // Android saves the markers when another screen covers the map, and later restores all of them,
  // also those that were removed meanwhile. A new map view has only the current ones.
  return <NativeMap key={Platform.OS === 'android' ? refocusCount : 0} {...props} tiles={tiles} />;
}
