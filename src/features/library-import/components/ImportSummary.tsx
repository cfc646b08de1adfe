import {
  getShelf,
  type ImportPlan,
  type ListEntry,
  type Shelf,
  SHELF_LABELS,
} from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/CheckboxRow';
import type { IconComponent } from '@/components/IconComponent';
import { IconText } from '@/components/IconText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatTile } from '@/components/StatTile';
import { formatCount, formatNumber } from '@/lib/formatNumbers';

interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
  /** The entries that the import would write. */
  entries: ListEntry[];
  shouldRestore: boolean;
  onRestoreChange: (shouldRestore: boolean) => void;
}

export function ImportSummary({
  fileName,
  plan,
  entries,
  shouldRestore,
  onRestoreChange,
}: ImportSummaryProps): ReactElement {
  const catalogCount = entries.filter(({ book }) => book.source === 'catalog').length;

  function renderShelfTile(shelf: Shelf, icon: IconComponent): ReactElement {
    const entryCount = entries.filter((entry) => getShelf(entry) === shelf).length;
    return <StatTile icon={icon} label={SHELF_LABELS[shelf]} value={entryCount} />;
  }

  return (
    <View className="gap-2.5">
      <ListGroup>
        <ListRow
          icon={FileText}
          title={fileName}
          subtitle={
            entries.length === 0
              ? 'Nothing new to import'
              : `${formatCount(entries.length, 'book')} to add, ${formatNumber(catalogCount)} found in our catalog`
          }
        />
        {plan.existingCount > 0 && (
          <ListRow
            icon={Check}
            title={`${formatNumber(plan.existingCount)} already on your list`}
            subtitle="Nothing on your list is changed"
          />
        )}
        {plan.restorableEntries.length > 0 && (
          <CheckboxRow
            icon={RotateCcw}
            title={`Add back ${formatCount(plan.restorableEntries.length, 'book')} you removed`}
            isChecked={shouldRestore}
            onChange={onRestoreChange}
          />
        )}
      </ListGroup>
      {entries.length > 0 && (
        <>
          <View className="flex-row gap-2.5">
            {renderShelfTile('want', Bookmark)}
            {renderShelfTile('reading', BookOpen)}
          </View>
          <View className="flex-row gap-2.5">
            {renderShelfTile('read', BookCheck)}
            {renderShelfTile('abandoned', BookX)}
          </View>
        </>
      )}
      <IconText icon={Info}>
        Imports earn no stars and stay out of feeds. Ratings and reviews follow your list
        visibility. Private notes are not imported.
      </IconText>
    </View>
  );
}
