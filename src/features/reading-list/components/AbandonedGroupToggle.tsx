import { SHELF_LABELS } from '@inkgrove/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

interface AbandonedGroupToggleProps {
  count: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function AbandonedGroupToggle({
  count,
  isExpanded,
  onToggle,
}: AbandonedGroupToggleProps): ReactElement {
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <ListRow
      icon={CirclePause}
      title={SHELF_LABELS.abandoned}
      subtitle={formatCount(count, 'book')}
      aria-expanded={isExpanded}
      trailing={<Chevron size={20} color={colors.textMuted} />}
      className="px-1"
      onPress={onToggle}
    />
  );
}
