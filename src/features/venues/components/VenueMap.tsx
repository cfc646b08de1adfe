import { type Coordinates, getMaxZoom } from '@inkgrove/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, View } from 'react-native';

import { reportError } from '@/lib/reportError';
import type { MapSize } from '@/services/map/MapProps';
import { useServices } from '@/services/useServices';

import areas from '../../../../assets/map/areas.json';
import { MIN_CITY_ZOOM } from '../layOutMapLabels';
import type { MapInsets } from '../mapCamera';
import { MapCanvas, type MapContentProps } from './MapCanvas';
import { MapUnavailable } from './MapUnavailable';

interface VenueMapProps extends MapContentProps {
  insets?: MapInsets;
  /** Replaces `insets` for the camera, where a panel's height depends on what is in view. */
  cameraInsets?: MapInsets;
}

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

function getWindowSize(): MapSize {
  const { width, height } = Dimensions.get('window');
  return { width, height };
}

/** Tells whether a small map around `position` shows enough to help find the building. */
export function hasCityMap(position: Coordinates): boolean {
  return getMaxZoom(areas, position) >= MIN_CITY_ZOOM;
}

/** Fills its parent with a map of `pins`, or with an explanation where no map can be shown. */
export function VenueMap({
  insets = NO_INSETS,
  cameraInsets = insets,
  ...contentProps
}: VenueMapProps): ReactElement {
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
          viewport={{ size, insets: cameraInsets, areas }}
          controlInsets={insets}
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
