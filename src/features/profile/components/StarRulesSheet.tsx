import { LEVEL_THRESHOLDS, STAR_ACTIONS, STAR_POINTS } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LevelBadge } from '@/components/LevelBadge';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/formatNumbers';

import { STAR_ACTION_DESCRIPTIONS } from '../starActions';
import { StarPoints } from './StarPoints';

export function StarRulesSheet(sheetProps: { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      title="How stars are earned"
      subtitle="Stars raise your level. You keep them when you remove a book."
    >
      {STAR_ACTIONS.map((action) => {
        const { icon, instruction, condition } = STAR_ACTION_DESCRIPTIONS[action];
        return (
          <ListRow
            key={action}
            icon={icon}
            title={instruction}
            subtitle={condition}
            trailing={<StarPoints points={STAR_POINTS[action]} />}
          />
        );
      })}
      <Text role="heading" variant="overline" color="muted" className="mb-2 mt-4">
        Stars for each level
      </Text>
      <View className="flex-row flex-wrap justify-between gap-2 rounded-field bg-background px-4 py-3">
        {LEVEL_THRESHOLDS.map((threshold, index) => (
          <View key={threshold} accessible className="items-center gap-1.5">
            <LevelBadge level={index + 1} />
            <Text variant="caption" weight="semibold">
              {formatNumber(threshold)}
            </Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
