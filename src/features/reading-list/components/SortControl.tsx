import type { ListSortOrder } from '@inkgrove/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';

const SORT_ORDERS: ListSortOrder[] = ['recent', 'title', 'author', 'length', 'rating'];
const SORT_LABELS: Record<ListSortOrder, string> = {
  recent: 'Most recent',
  title: 'Title',
  author: 'Author',
  length: 'Shortest first',
  rating: 'Your rating',
};

interface SortControlProps {
  value: ListSortOrder;
  onChange: (sortOrder: ListSortOrder) => void;
}

export function SortControl({ value, onChange }: SortControlProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectSortOrder(sortOrder: ListSortOrder): void {
    setIsOpen(false);
    onChange(sortOrder);
  }

  return (
    <>
      <Button
        label={SORT_LABELS[value]}
        aria-label={`Sort: ${SORT_LABELS[value]}`}
        icon={ArrowUpDown}
        variant="mutedText"
        size="small"
        className="px-1"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Sort by" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Sort by">
          {SORT_ORDERS.map((sortOrder) => (
            <RadioRow
              key={sortOrder}
              title={SORT_LABELS[sortOrder]}
              className="min-h-[52px]"
              isSelected={sortOrder === value}
              onSelect={() => selectSortOrder(sortOrder)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
