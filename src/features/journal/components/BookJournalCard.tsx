import { isJournalNote, type ListEntry } from '@inkgrove/domain';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/formatNumbers';

import { sortNewestFirst } from '../groupJournalEntries';
import { useFinishEstimate } from '../hooks/useFinishEstimate';
import { selectNotedMonths, useJournalEntries } from '../hooks/useJournalEntries';
import { AddEntryButtons } from './AddEntrySheet';
import { type EditTarget, JournalEditor } from './JournalEditor';
import { NoteRow } from './NoteRow';

const MAX_NOTE_COUNT = 3;

/** The reader's latest notes and quotes of a book, on its page. */
export function BookJournalCard({ entry }: { entry: ListEntry }): ReactElement {
  const { bookId } = entry;
  const [target, setTarget] = useState<EditTarget | null>(null);
  const estimate = useFinishEstimate(entry);
  const { entries } = useJournalEntries((state) => selectNotedMonths(state, bookId));
  const notes = sortNewestFirst(
    entries.filter(isJournalNote).filter((note) => note.bookId === bookId),
  );

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="overline" color="muted" className="flex-1">
          Your journal
        </Text>
        <IconText icon={Lock}>Only you</IconText>
      </View>
      {estimate && <IconText icon={CalendarCheck}>At your pace, done about {estimate}</IconText>}
      {notes.slice(0, MAX_NOTE_COUNT).map((note) => (
        <NoteRow
          key={note.id}
          note={note}
          book={entry.book}
          onPress={() => setTarget({ entry, note })}
        />
      ))}
      {notes.length > MAX_NOTE_COUNT && (
        <Button
          label={`See all ${formatNumber(notes.length)}`}
          variant="text"
          size="small"
          className="self-start px-0"
          onPress={() => router.push({ pathname: '/journal', params: { bookId } })}
        />
      )}
      <AddEntryButtons entry={entry} onSelect={setTarget} />
      {target && <JournalEditor target={target} onClose={() => setTarget(null)} />}
    </Card>
  );
}
