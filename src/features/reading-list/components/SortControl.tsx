import { LIST_SORT_ORDERS, type ListSortOrder } from '@inkgrove/domain';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';

import { useReadingList } from '../hooks/useReadingList';

const SORT_LABELS: Record<ListSortOrder, string> = {
  recent: 'Most recent',
  title: 'Title',
  author: 'Author',
  length: 'Shortest first',
  rating: 'Your rating',
};

export function SortControl(): ReactElement {
  const selectedOrder = useReadingList((state) => state.sortOrder);
  const selectSortOrder = useReadingList((state) => state.selectSortOrder);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(sortOrder: ListSortOrder): void {
    setIsOpen(false);
    selectSortOrder(sortOrder);
  }

  return (
    <>
      <Button
        label={SORT_LABELS[selectedOrder]}
        aria-label={`Sort: ${SORT_LABELS[selectedOrder]}`}
        icon={ArrowUpDown}
        variant="mutedText"
        size="small"
        className="px-1"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Sort by" onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label="Sort by">
          {LIST_SORT_ORDERS.map((sortOrder) => (
            <RadioRow
              key={sortOrder}
              title={SORT_LABELS[sortOrder]}
              className="min-h-[52px]"
              isSelected={sortOrder === selectedOrder}
              onSelect={() => handleSelect(sortOrder)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
