import { type RowNotice, truncateText } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Combine from 'lucide-react-native/icons/combine';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/lib/formatNumbers';

import { ExpandableGroup } from './ExpandableGroup';

/** A rejected row's title has no length limit, and its line number already identifies the row. */
const MAX_SHOWN_TITLE_LENGTH = 60;

const APPEARANCES = {
  adjusted: { label: 'imported with a change', icon: Info, color: 'star' },
  combined: { label: 'combined with another', icon: Combine, color: 'primary' },
  rejected: { label: 'left out', icon: CircleAlert, color: 'danger' },
} as const;

interface RowNoticeGroupProps {
  kind: keyof typeof APPEARANCES;
  rows: RowNotice[];
}

export function RowNoticeGroup({ kind, rows }: RowNoticeGroupProps): ReactElement {
  const { label, icon, color } = APPEARANCES[kind];
  return (
    <ExpandableGroup
      title={`${formatCount(rows.length, 'row')} ${label}`}
      items={[...rows].sort((first, second) => first.lineNumber - second.lineNumber)}
      renderItem={({ lineNumber, title, reason }) => (
        <ListRow
          key={lineNumber}
          leading={<IconTile icon={icon} color={color} />}
          title={title === '' ? 'Untitled row' : truncateText(title, MAX_SHOWN_TITLE_LENGTH)}
          subtitle={`Line ${lineNumber}: ${reason}`}
        />
      )}
    />
  );
}
