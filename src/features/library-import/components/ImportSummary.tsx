import { groupListEntries, type ImportPlan, type Shelf, SHELF_LABELS } from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ListPlus from 'lucide-react-native/icons/list-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/CheckboxRow';
import type { IconComponent } from '@/components/IconComponent';
import { IconText } from '@/components/IconText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StatTile } from '@/components/StatTile';
import { formatCount, formatNumber } from '@/lib/formatNumbers';

import type { ImportSelection } from '../selectImportItems';

interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
  selection: ImportSelection;
  shouldRestore: boolean;
  onRestoreChange: (shouldRestore: boolean) => void;
}

export function ImportSummary({
  fileName,
  plan,
  selection,
  shouldRestore,
  onRestoreChange,
}: ImportSummaryProps): ReactElement {
  const {
    addedEntries: entries,
    items,
    changes,
    journalContents,
    unchangedCount,
    withheldCount,
  } = selection;
  const updateCount = changes.length;
  const markedCount = items.filter(({ marksEdit }) => marksEdit !== null).length;
  const groups = groupListEntries(entries);
  const catalogCount = entries.filter(({ book }) => book.source === 'catalog').length;

  function renderShelfTile(shelf: Shelf, icon: IconComponent): ReactElement {
    return <StatTile icon={icon} label={SHELF_LABELS[shelf]} value={groups[shelf].length} />;
  }

  return (
    <View className="gap-2.5">
      <ListGroup>
        <ListRow
          icon={FileText}
          title={fileName}
          subtitle={
            entries.length === 0
              ? 'No books to add'
              : `${formatCount(entries.length, 'book')} to add, ${formatNumber(catalogCount)} found in our catalog`
          }
        />
        {updateCount > 0 && (
          <ListRow
            icon={ListPlus}
            title={`${formatCount(updateCount, 'book')} on your list to fill in`}
            subtitle="Only what is missing is added. Your own edits stay."
          />
        )}
        {unchangedCount > 0 && (
          <ListRow
            icon={Check}
            title={`${formatNumber(unchangedCount)} already on your list`}
            subtitle="Nothing is missing from these, so they stay as they are"
          />
        )}
        {markedCount > 0 && (
          <ListRow
            icon={Tag}
            title={`Tags or formats for ${formatCount(markedCount, 'book')}`}
            subtitle="Only you see them"
          />
        )}
        {journalContents.length > 0 && (
          <ListRow
            icon={NotebookPen}
            title={`${formatNumber(journalContents.length)} journal ${journalContents.length === 1 ? 'entry' : 'entries'}`}
            subtitle="Private notes stay private"
          />
        )}
        {withheldCount > 0 && (
          <ListRow
            icon={Clock}
            title={`${formatNumber(withheldCount)} rated or reviewed, left for later`}
            subtitle="Import this file again when your suspension ends"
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
        Books that aren’t in our catalog are added too. Imports earn no stars and stay out of feeds.
        Ratings and reviews follow your list visibility.
      </IconText>
    </View>
  );
}
