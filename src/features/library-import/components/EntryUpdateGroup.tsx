import { describeEntryUpdate, type EntryUpdate } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { GeneratedCover } from '@/components/GeneratedCover';
import { ListRow } from '@/components/ListRow';

import { ExpandableGroup } from './ExpandableGroup';

export function EntryUpdateGroup({ updates }: { updates: EntryUpdate[] }): ReactElement {
  return (
    <ExpandableGroup
      title="What your books gain"
      items={updates}
      renderItem={({ storedEntry, mergedEntry }) => (
        <ListRow
          key={storedEntry.id}
          leading={<GeneratedCover book={storedEntry.book} width={36} />}
          title={storedEntry.book.title}
          subtitle={describeEntryUpdate(storedEntry, mergedEntry)}
        />
      )}
    />
  );
}
