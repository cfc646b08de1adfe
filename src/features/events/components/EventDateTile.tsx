import type { Event } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { toDisplayDate } from '@/lib/formatEventTimes';

export function EventDateTile({ event }: { event: Event }): ReactElement {
  const start = toDisplayDate(event, event.startsAt);

  return (
    <View className="min-h-[62px] min-w-14 items-center justify-center rounded-field border border-primary/30 bg-primary/10 px-2 py-1.5">
      <Text variant="overline" color="primary" maxFontSizeMultiplier={1.3}>
        {format(start, 'MMM')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3} className="leading-[28px]">
        {format(start, 'd')}
      </Text>
    </View>
  );
}
