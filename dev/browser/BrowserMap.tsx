import { Overlay, Map as PigeonMap } from 'pigeon-maps';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import type { MapMarker, MapProps } from '@/services/map/MapProps';
import { usePreparedTiles } from '@/services/map/usePreparedTiles';

import { BrowserTile, loadTileArchive, TileArchiveContext } from './browserTiles';
import { previewSettingsStore } from './previewSettingsStore';

function formatTilePath(x: number, y: number, zoom: number): string {
  return `${zoom}/${x}/${y}`;
}

function renderMarker({
  key,
  position,
  content,
  size,
  offsetY,
  zIndex,
  label,
  onPress,
}: MapMarker): ReactElement {
  return (
    <Overlay
      key={key}
      anchor={[position.lat, position.lng]}
      offset={[size.width / 2, size.height / 2 - offsetY]}
      style={{ zIndex, pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {onPress ? (
        <Pressable role="button" aria-label={label} style={size} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        <View role="img" aria-label={label} style={size}>
          {content}
        </View>
      )}
    </Overlay>
  );
}

export function BrowserMap(props: MapProps): ReactElement {
  const { camera, size, isInteractive, onCameraChange, onPress } = props;
  const tileArchive = usePreparedTiles(loadTileArchive, props.onError);
  const hasRenderError = useStore(previewSettingsStore, (settings) => settings.hasMapRenderError);
  if (hasRenderError) throw new Error('BrowserMap failed because hasMapRenderError is set');
  if (!tileArchive) return props.loadingPlaceholder;

  return (
    <TileArchiveContext value={tileArchive}>
      <View testID="browser-map">
        <PigeonMap
          width={size.width}
          height={size.height}
          center={[camera.center.lat, camera.center.lng]}
          zoom={camera.zoom}
          minZoom={props.minZoom}
          maxZoom={props.maxZoom}
          animate={false}
          provider={formatTilePath}
          tileComponent={BrowserTile}
          attribution={false}
          mouseEvents={isInteractive}
          touchEvents={isInteractive}
          onClick={({ latLng: [lat, lng] }) => onPress?.({ lat, lng })}
          onBoundsChanged={({ center: [lat, lng], zoom, initial }) => {
            if (!initial) onCameraChange({ center: { lat, lng }, zoom });
          }}
        >
          {props.markers.map(renderMarker)}
        </PigeonMap>
      </View>
    </TileArchiveContext>
  );
}
