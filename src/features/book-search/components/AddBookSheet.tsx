import type { Book } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormSheet } from '@/components/FormSheet';

import { useCustomBookForm } from '../hooks/useCustomBookForm';
import { CustomBookFields } from './CustomBookFields';

interface AddBookSheetProps {
  /** The search that did not find the book. */
  queryText: string;
  submitLabel: string;
  onAdded: (book: Book) => void;
  onClose: () => void;
}

/** Adds a missing book without leaving the screen that needs it. */
export function AddBookSheet({
  queryText,
  submitLabel,
  onAdded,
  onClose,
}: AddBookSheetProps): ReactElement {
  const bookForm = useCustomBookForm(queryText, null);
  const { formState } = bookForm.form;

  function closeAndContinue(book: Book): void {
    onClose();
    onAdded(book);
  }

  return (
    <FormSheet
      title="Add your own book"
      subtitle="It goes on your list, and other readers can find it."
      submitLabel={submitLabel}
      formState={formState}
      errorMessage={formState.errors.root?.message}
      onSubmit={() => bookForm.submitForm(closeAndContinue)}
      onClose={onClose}
    >
      <View className="gap-3 pt-2">
        <CustomBookFields {...bookForm} />
      </View>
    </FormSheet>
  );
}
