import { type CustomShelf, type Shelf, SHELF_LABELS, SHELVES } from '@inkgrove/domain';
import Library from 'lucide-react-native/icons/library';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/lib/formatNumbers';

import { ExpandableGroup } from './ExpandableGroup';

interface CustomShelfGroupProps {
  customShelves: CustomShelf[];
  shelvesByName: ReadonlyMap<string, Shelf> | undefined;
  onChange: (shelvesByName: ReadonlyMap<string, Shelf>) => void;
}

function formatShelfName({ name }: CustomShelf): string {
  return name === '' ? 'No shelf' : name;
}

export function CustomShelfGroup({
  customShelves,
  shelvesByName,
  onChange,
}: CustomShelfGroupProps): ReactElement {
  const [selectedShelf, setSelectedShelf] = useState<CustomShelf | null>(null);

  return (
    <>
      <ExpandableGroup
        title="Your own shelves"
        items={customShelves}
        renderItem={(customShelf) => (
          <ListRow
            key={customShelf.name}
            icon={Library}
            title={formatShelfName(customShelf)}
            subtitle={`${formatCount(customShelf.rowCount, 'book')} · ${SHELF_LABELS[customShelf.shelf]}`}
            onPress={() => setSelectedShelf(customShelf)}
          />
        )}
      />
      {selectedShelf && (
        <Sheet
          isOpen
          title={formatShelfName(selectedShelf)}
          subtitle="Where should these books go?"
          onClose={() => setSelectedShelf(null)}
        >
          {SHELVES.map((shelf) => (
            <RadioRow
              key={shelf}
              title={SHELF_LABELS[shelf]}
              isSelected={shelf === selectedShelf.shelf}
              onSelect={() => {
                onChange(new Map(shelvesByName).set(selectedShelf.name, shelf));
                setSelectedShelf(null);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
