import type { MapRectangle } from '@inkgrove/domain';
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

// In screen points, from the right edge and from the bottom inset.
const CREDIT_BOX = { right: 16, bottom: 6, width: 228, height: 16 };
const ZOOM_BUTTONS_BOX = { right: 16, bottom: 32, width: 40, height: 88 };

/** Returns the parts of `screen` that the controls cover, which labels must avoid. */
export function listControlRectangles(
  screen: MapRectangle,
  insets: MapInsets,
  hasZoomButtons: boolean,
): MapRectangle[] {
  return (hasZoomButtons ? [CREDIT_BOX, ZOOM_BUTTONS_BOX] : [CREDIT_BOX]).map((box) => {
    const [right, bottom] = [screen.right - box.right, screen.bottom - insets.bottom - box.bottom];
    return { left: right - box.width, top: bottom - box.height, right, bottom };
  });
}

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
        <View
          className="absolute items-end justify-end gap-2"
          style={{ ...ZOOM_BUTTONS_BOX, bottom: insets.bottom + ZOOM_BUTTONS_BOX.bottom }}
        >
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
        className="pointer-events-none absolute items-center rounded-full bg-background/90"
        style={{ ...CREDIT_BOX, bottom: insets.bottom + CREDIT_BOX.bottom }}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          color="muted"
          className="text-[10px] leading-[16px]"
        >
          © OpenStreetMap contributors · GeoNames
        </Text>
      </View>
    </>
  );
}
