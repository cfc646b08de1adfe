import type { ReactElement } from 'react';

import { GeneratedCover } from '@/components/GeneratedCover';
import { ListRow } from '@/components/ListRow';

import type { BookChange } from '../selectImportItems';
import { ExpandableGroup } from './ExpandableGroup';

export function EntryUpdateGroup({ changes }: { changes: BookChange[] }): ReactElement {
  return (
    <ExpandableGroup
      title="What your books gain"
      items={changes}
      renderItem={({ book, description }) => (
        <ListRow
          key={book.id}
          leading={<GeneratedCover book={book} width={36} />}
          title={book.title}
          subtitle={description}
        />
      )}
    />
  );
}
