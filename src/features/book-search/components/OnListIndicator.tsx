import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { colors } from '@/theme/colors';

const LABEL = 'On your list';

/** A badge, or a check mark of the add button's size where the title needs the width. */
export function OnListIndicator(): ReactElement {
  const isCompact = useIsCompactLayout();

  if (!isCompact) {
    return <Badge label={LABEL} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={LABEL}
      className="h-[46px] w-[46px] items-center justify-center rounded-full bg-primary/15"
    >
      <Check size={20} color={colors.primaryText} />
    </View>
  );
}
