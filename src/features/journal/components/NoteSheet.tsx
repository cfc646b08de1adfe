import { zodResolver } from '@hookform/resolvers/zod';
import {
  type JournalNote,
  type ListEntry,
  MAX_NOTE_LENGTH,
  noteFormSchema,
} from '@inkgrove/domain';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';

import { NOTE_KIND_LABELS } from '../describeJournal';
import { useSendQuote } from '../hooks/useSendQuote';
import { saveNote } from '../stores/journalEdits';
import { DeleteEntriesButton } from './DeleteEntriesButton';

const KIND_OPTIONS = (['note', 'quote'] as const).map((value) => ({
  value,
  label: NOTE_KIND_LABELS[value],
}));

interface NoteSheetProps {
  entry: ListEntry;
  /** Null for a new note. */
  note: JournalNote | null;
  onClose: () => void;
}

function SendQuoteButton({
  entry,
  note,
  onClose,
}: NoteSheetProps & { note: JournalNote }): ReactElement {
  const { sendQuote, isSending } = useSendQuote(note, entry, onClose);
  return (
    <Button
      label="Send to the book’s room"
      icon={MessagesSquare}
      variant="secondary"
      size="medium"
      isLoading={isSending}
      onPress={() => void sendQuote()}
    />
  );
}

export function NoteSheet({ entry, note, onClose }: NoteSheetProps): ReactElement {
  const session = useSession();
  const isSuspended = useSuspensionEnd() !== null;
  const currentPage = entry.status === 'reading' ? entry.currentPage : null;
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: {
      kind: note?.kind ?? 'note',
      text: note?.text ?? '',
      page: (note === null ? currentPage : note.page)?.toString() ?? '',
    },
  });
  const { isDirty } = formState;

  const submitForm = handleSubmit(async (values) => {
    try {
      if (note === null || isDirty) {
        await saveNote(session, { ...values, bookId: entry.bookId }, note);
      }
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={note === null ? 'New note or quote' : `Your ${note.kind}`}
      subtitle={entry.book.title}
      submitLabel="Save"
      formState={formState}
      errorMessage={formState.errors.root?.message}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <View className="gap-4">
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              label="Kind"
              options={KIND_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="text"
          label="Text"
          hint="Only you see it."
          multiline
          autoFocus={note === null}
          characterLimit={MAX_NOTE_LENGTH}
        />
        <FormTextField
          control={control}
          name="page"
          label="Page (optional)"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
        {note?.kind === 'quote' && !isDirty && !isSuspended && (
          <SendQuoteButton entry={entry} note={note} onClose={onClose} />
        )}
        {note && <DeleteEntriesButton noun={note.kind} entries={[note]} onDeleted={onClose} />}
      </View>
    </FormSheet>
  );
}
