import { LinearGradient } from 'expo-linear-gradient';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { colors } from '@/theme/colors';

import type { MapInsets } from '../mapCamera';

interface MapControlsProps {
  insets: MapInsets;
  hasZoomButtons: boolean;
  canZoomIn: boolean;
  canZoomOut: boolean;
  onZoom: (zoomDelta: number) => void;
}

/** Keeps the status bar and the header legible over map labels. */
const SCRIM_COLORS = [
  colors.background,
  `${colors.background}cc`,
  `${colors.background}00`,
] as const;

export function MapControls({
  insets,
  hasZoomButtons,
  canZoomIn,
  canZoomOut,
  onZoom,
}: MapControlsProps): ReactElement {
  return (
    <>
      {insets.top > 0 && (
        <View
          className="pointer-events-none absolute inset-x-0 top-0"
          style={{ height: insets.top + 24 }}
        >
          <LinearGradient colors={SCRIM_COLORS} style={StyleSheet.absoluteFill} />
        </View>
      )}
      {hasZoomButtons && (
        <View className="absolute right-4 mb-8 gap-2" style={{ bottom: insets.bottom }}>
          <IconButton
            icon={Plus}
            label="Zoom in"
            size="small"
            disabled={!canZoomIn}
            onPress={() => onZoom(1)}
          />
          <IconButton
            icon={Minus}
            label="Zoom out"
            size="small"
            disabled={!canZoomOut}
            onPress={() => onZoom(-1)}
          />
        </View>
      )}
      <View
        className="pointer-events-none absolute right-4 mb-1.5 rounded-full bg-background/90 px-2"
        style={{ bottom: insets.bottom }}
      >
        <Text allowFontScaling={false} color="muted" className="text-[10px] leading-[16px]">
          © OpenStreetMap contributors · GeoNames
        </Text>
      </View>
    </>
  );
}
