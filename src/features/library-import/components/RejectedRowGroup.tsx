import { type RejectedRow, truncateText } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/lib/formatNumbers';

import { ExpandableGroup } from './ExpandableGroup';

/** A rejected row's title has no length limit, and its line number already identifies the row. */
const MAX_SHOWN_TITLE_LENGTH = 60;

export function RejectedRowGroup({ rows }: { rows: RejectedRow[] }): ReactElement {
  return (
    <ExpandableGroup
      title={`${formatCount(rows.length, 'row')} left out`}
      items={[...rows].sort((first, second) => first.lineNumber - second.lineNumber)}
      renderItem={({ lineNumber, title, reason }) => (
        <ListRow
          key={lineNumber}
          leading={<IconTile icon={CircleAlert} color="danger" />}
          title={title === '' ? 'Untitled row' : truncateText(title, MAX_SHOWN_TITLE_LENGTH)}
          subtitle={`Line ${lineNumber}: ${reason}`}
        />
      )}
    />
  );
}
