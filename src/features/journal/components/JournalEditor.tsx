import type { DayRecord, JournalNote, ListEntry } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { NoteSheet } from './NoteSheet';
import { RecordSheet } from './RecordSheet';

/** A null `note` or `dayRecord` adds one. */
export type EditTarget = { entry: ListEntry } & (
  { note: JournalNote | null } | { dayRecord: DayRecord | null }
);

interface JournalEditorProps {
  target: EditTarget;
  onClose: () => void;
}

export function JournalEditor({ target, onClose }: JournalEditorProps): ReactElement {
  return 'note' in target ? (
    <NoteSheet {...target} onClose={onClose} />
  ) : (
    <RecordSheet {...target} onClose={onClose} />
  );
}
