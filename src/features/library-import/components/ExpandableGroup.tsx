import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';

const PAGE_SIZE = 25;

interface ExpandableGroupProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** Renders one page of rows at a time, since a damaged file can produce thousands. */
export function ExpandableGroup<Item>({
  title,
  items,
  renderItem,
}: ExpandableGroupProps<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  if (items.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          size="medium"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
