import type { Event } from '@inkgrove/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { PagedQuery } from '@/lib/firebase/usePagedQuery';

interface EventMapPagerProps {
  index: number;
  count: number;
  query: PagedQuery<Event>;
  onSelectIndex: (index: number) => void;
}

/** Steps through the pins by date, which also reaches events whose pins overlap at one venue. */
export function EventMapPager({
  index,
  count,
  query,
  onSelectIndex,
}: EventMapPagerProps): ReactElement | null {
  const isLast = index === count - 1;
  const isHidden = count === 1 && !query.hasNextPage;
  const positionText = `${index + 1} of ${count}${query.hasNextPage ? '+' : ''}`;
  useAnnouncement(isHidden ? null : positionText);
  if (isHidden) {
    return null;
  }

  return (
    <View className="flex-row items-center gap-1 self-center rounded-full border border-border-strong bg-surface px-1">
      <IconButton
        icon={ChevronLeft}
        label="Previous meetup"
        variant="plain"
        size="small"
        disabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <Text variant="caption" weight="semibold" color="secondary">
        {positionText}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={isLast && query.hasNextPage ? 'Load more meetups' : 'Next meetup'}
        variant="plain"
        size="small"
        disabled={isLast && !query.hasNextPage}
        isLoading={query.isLoadingNextPage}
        onPress={isLast ? query.loadNextPage : () => onSelectIndex(index + 1)}
      />
    </View>
  );
}
