import { MAX_TAGS, MAX_TAGS_PER_BOOK, truncateText } from '@inkgrove/domain';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { formatCount } from '@/lib/formatNumbers';

const MAX_SHOWN_LENGTH = 1500;

interface OmissionGroupProps {
  columns: string[];
  tags: string[];
}

export function OmissionGroup({ columns, tags }: OmissionGroupProps): ReactElement | null {
  if (columns.length === 0 && tags.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Not imported">
      {columns.length > 0 && (
        <ListRow
          icon={Columns3}
          title={formatCount(columns.length, 'column')}
          subtitle={truncateText(columns.join(', '), MAX_SHOWN_LENGTH)}
        />
      )}
      {tags.length > 0 && (
        <ListRow
          icon={Tag}
          title={`${formatCount(tags.length, 'tag')} beyond ${MAX_TAGS} in all, or ${MAX_TAGS_PER_BOOK} on a book`}
          subtitle={truncateText(tags.join(', '), MAX_SHOWN_LENGTH)}
        />
      )}
    </ListGroup>
  );
}
