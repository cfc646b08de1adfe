import { TILE_SIZE_IN_PIXELS } from '@inkgrove/domain';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import MapView, { type MapPressEvent, Marker, type Region, UrlTile } from 'react-native-maps';

import type { MapCamera, MapMarker, MapProps } from './MapProps';
import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';
import { prepareTileDirectory } from './prepareTileDirectory';
import { usePreparedTiles } from './usePreparedTiles';

const IS_ANDROID = Platform.OS === 'android';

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

export function PhoneMap(props: MapProps): ReactElement {
  const { camera, size, isInteractive } = props;
  const tileDirectoryUri = usePreparedTiles(prepareTileDirectory, props.onError);
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef<MapCamera | null>(null);
  const [isReady, setIsReady] = useState(false);

  const animateToCamera = useEffectEvent(() => {
    if (camera === reportedCameraRef.current) return;
    if (IS_ANDROID) {
      // Google Maps throws on a region while its view has no layout yet; a camera needs none.
      const center = { latitude: camera.center.lat, longitude: camera.center.lng };
      mapRef.current?.animateCamera({ center, zoom: camera.zoom });
    } else {
      mapRef.current?.animateToRegion(convertCameraToRegion(camera, size));
    }
  });
  useEffect(() => {
    if (isReady) animateToCamera();
  }, [isReady, camera.center.lat, camera.center.lng, camera.zoom]);

  function handleRegionChange(region: Region): void {
    if (!isReady) return;
    reportedCameraRef.current = convertRegionToCamera(region, size);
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
      initialRegion={convertCameraToRegion(camera, size)}
      mapType={IS_ANDROID ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      // On iOS these props measure and set zoom on different scales; the caller's clamp applies.
      minZoomLevel={IS_ANDROID ? props.minZoom : undefined}
      maxZoomLevel={IS_ANDROID ? props.maxZoom : undefined}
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
      {props.markers.map(renderMarker)}
    </MapView>
  );
}
