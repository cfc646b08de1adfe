import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import type { MapInsets } from '../mapCamera';

interface MapUnavailableProps {
  insets: MapInsets;
  /** Absent when this build has no map at all. */
  onRetry?: () => void;
}

export function MapUnavailable({ insets, onRetry }: MapUnavailableProps): ReactElement {
  return (
    <View
      className="flex-1 items-center justify-center gap-2 px-6"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {!onRetry && <IconTile icon={MapIcon} color="muted" />}
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {onRetry
          ? 'The map didn’t load. Your phone may be low on storage.'
          : 'The map isn’t available on this device. Lists and search still work.'}
      </Text>
      {onRetry && <Button label="Reload map" variant="secondary" size="small" onPress={onRetry} />}
    </View>
  );
}
