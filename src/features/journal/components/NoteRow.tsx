import type { Book, JournalNote } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { getCoverPalette } from '@/components/getCoverPalette';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';

import { describeNote } from '../describeJournal';

const MAX_LINE_COUNT = 8;

interface NoteRowProps {
  note: JournalNote;
  book: Book;
  onPress: () => void;
}

export function NoteRow({ note, book, onPress }: NoteRowProps): ReactElement {
  return (
    <PressableScale
      accessibilityHint="Opens it to read, edit or delete"
      pressedScale={0.985}
      className="min-h-11 gap-0.5 border-l-[3px] pl-3"
      style={{ borderLeftColor: getCoverPalette(book).accent }}
      onPress={onPress}
    >
      <Text numberOfLines={MAX_LINE_COUNT}>
        {note.kind === 'quote' ? `“${note.text}”` : note.text}
      </Text>
      <Text variant="caption" color="muted">
        {describeNote(note)}
      </Text>
    </PressableScale>
  );
}
