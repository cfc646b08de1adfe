import { type ReactElement, useCallback, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, View } from 'react-native';

import { reportError } from '@/lib/reportError';
import type { MapSize } from '@/services/map/MapProps';
import { useServices } from '@/services/useServices';

import areas from '../../../../assets/map/areas.json';
import type { MapInsets } from '../mapCamera';
import { MapCanvas, type MapContentProps } from './MapCanvas';
import { MapUnavailable } from './MapUnavailable';

interface VenueMapProps extends MapContentProps {
  insets?: MapInsets;
}

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

function getWindowSize(): MapSize {
  const { width, height } = Dimensions.get('window');
  return { width, height };
}

/** Fills its parent with a map of `pins`, or with an explanation where no map can be shown. */
export function VenueMap({ insets = NO_INSETS, ...contentProps }: VenueMapProps): ReactElement {
  const { Map: MapView } = useServices();
  const [size, setSize] = useState(getWindowSize);
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = useCallback((error: unknown) => {
    reportError('prepareTiles', error);
    setHasFailed(true);
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another one can measure 0 × 0, which must not reset the camera.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View className="flex-1 overflow-hidden bg-surface" onLayout={handleLayout}>
      {MapView && !hasFailed ? (
        <MapCanvas
          {...contentProps}
          MapView={MapView}
          viewport={{ size, insets, areas }}
          onError={handleError}
        />
      ) : (
        <MapUnavailable
          insets={insets}
          onRetry={hasFailed ? () => setHasFailed(false) : undefined}
        />
      )}
    </View>
  );
}
