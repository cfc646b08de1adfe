import type { ReactElement } from 'react';

import { formatNumber } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

import { Card } from './Card';
import type { IconComponent } from './IconComponent';
import { Text } from './Text';
import { useIsCompactLayout } from './useIsCompactLayout';

/** A longer value overflows a third of a 320-point screen at the heading size. */
const MAX_LARGE_VALUE_LENGTH = 5;
/** Keeps the texts of adjacent tiles at one size, which shrinking each to fit would not. */
const MAX_TILE_FONT_SCALE = 1.25;

interface StatTileProps {
  label: string;
  value: number | string;
  icon?: IconComponent;
  onPress?: () => void;
}

/** Takes an equal share of a `flex-row` parent. Its accessible name is "value label". */
export function StatTile({ label, value, icon: Icon, onPress }: StatTileProps): ReactElement {
  const formattedValue = typeof value === 'number' ? formatNumber(value) : value;
  const longValueVariant = useIsCompactLayout() ? 'headline' : 'section';

  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${formattedValue} ${label}`}
      onPress={onPress}
      className="flex-1 items-center px-1 py-3"
    >
      {Icon && <Icon size={18} color={colors.primary} />}
      <Text
        variant={formattedValue.length > MAX_LARGE_VALUE_LENGTH ? longValueVariant : 'heading'}
        weight="extrabold"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="leading-[30px]"
      >
        {formattedValue}
      </Text>
      <Text
        variant="overline"
        color="muted"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="text-center tracking-[0.6px]"
      >
        {label}
      </Text>
    </Card>
  );
}
