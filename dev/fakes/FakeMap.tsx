import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapProps } from '@/services/map/MapProps';

/** Renders markers as buttons. Pressing "Map centre" reports a press at the camera's centre. */
export function FakeMap({ camera, markers, onPress }: MapProps): ReactElement {
  return (
    <View>
      <Pressable role="button" aria-label="Map centre" onPress={() => onPress?.(camera.center)} />
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          onPress={marker.onPress}
        />
      ))}
    </View>
  );
}
