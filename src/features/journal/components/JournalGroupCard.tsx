import { type DayRecord, type ListEntry, parseLocalDate } from '@inkgrove/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { EntryCover } from '@/features/books/components/EntryCover';
import { openBookDetail } from '@/features/reading-list/navigation';
import { formatDay } from '@/lib/formatDates';

import { describeAmount, describeRange } from '../describeJournal';
import type { JournalGroup } from '../groupJournalEntries';
import { useFinishEstimate } from '../hooks/useFinishEstimate';
import { useReadingPosition } from '../hooks/useReadingPosition';
import type { EditTarget } from './JournalEditor';
import { NoteRow } from './NoteRow';

const COVER_WIDTH = 36;

interface JournalGroupCardProps {
  group: JournalGroup;
  entry: ListEntry;
  today: string;
  isFirst: boolean;
  onEdit: (target: EditTarget) => void;
}

function FinishEstimateText({ entry }: { entry: ListEntry }): string | null {
  const estimate = useFinishEstimate(entry);
  return estimate && ` · done about ${estimate}`;
}

export function JournalGroupCard({
  group,
  entry,
  today,
  isFirst,
  onEdit,
}: JournalGroupCardProps): ReactElement {
  const { date, dayRecords, notes } = group;
  const position = useReadingPosition(entry);

  function renderBookRow(dayRecord: DayRecord | null): ReactElement {
    return (
      <PressableScale
        key={dayRecord?.records[0]?.id}
        accessibilityHint={dayRecord ? 'Corrects or deletes this record' : 'Opens the book'}
        pressedScale={0.985}
        className="flex-row items-center gap-2.5"
        onPress={() => (dayRecord ? onEdit({ entry, dayRecord }) : openBookDetail(entry.bookId))}
      >
        <EntryCover entry={entry} width={COVER_WIDTH} />
        <View className="flex-1">
          <Text variant="headline" numberOfLines={2}>
            {entry.book.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={3}>
            {dayRecord ? describeRange(dayRecord, position) : entry.book.author}
            {dayRecord && date === today && <FinishEstimateText entry={entry} />}
          </Text>
        </View>
        {dayRecord && (
          <Text variant="label" color="primary">
            {describeAmount(dayRecord)}
          </Text>
        )}
      </PressableScale>
    );
  }

  return (
    <View className="gap-3">
      {group.isFirstOfDay && (
        <View className="mt-1 flex-row items-center gap-3">
          <Text role="heading" variant="section" className="flex-1">
            {formatDay(parseLocalDate(date).getTime(), parseLocalDate(today).getTime())}
          </Text>
          {isFirst && <IconText icon={Lock}>Only you</IconText>}
        </View>
      )}
      <Card className="gap-3">
        {dayRecords.length === 0 ? renderBookRow(null) : dayRecords.map(renderBookRow)}
        {notes.map((note) => (
          <NoteRow
            key={note.id}
            note={note}
            book={entry.book}
            onPress={() => onEdit({ entry, note })}
          />
        ))}
      </Card>
    </View>
  );
}
