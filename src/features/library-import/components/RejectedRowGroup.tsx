import type { RejectedRow } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/lib/formatNumbers';

import { ExpandableGroup } from './ExpandableGroup';

export function RejectedRowGroup({ rows }: { rows: RejectedRow[] }): ReactElement {
  return (
    <ExpandableGroup
      title={`${formatCount(rows.length, 'row')} left out`}
      items={[...rows].sort((first, second) => first.lineNumber - second.lineNumber)}
      renderItem={({ lineNumber, title, reason }) => (
        <ListRow
          key={lineNumber}
          leading={<IconTile icon={CircleAlert} color="danger" />}
          title={title === '' ? 'Untitled row' : title}
          subtitle={`Line ${lineNumber}: ${reason}`}
        />
      )}
    />
  );
}
