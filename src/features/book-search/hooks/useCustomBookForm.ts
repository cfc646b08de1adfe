import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Book,
  type CustomBookFields,
  customBookFormSchema,
  type CustomBookFormValues,
} from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import BookCheck from 'lucide-react-native/icons/book-check';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { chooseAction } from '@/components/dialogs';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { createCatalogQuery } from '@/features/books/createCatalogQuery';
import { getReadingListStore } from '@/features/reading-list/store';
import { createId } from '@/lib/createId';
import { getErrorMessage } from '@/lib/errorMessages';
import { reportError } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { findExistingBook } from '../findExistingBook';
import { addCustomBook } from '../store';
import { type CoverPicker, useCoverPicker } from './useCoverPicker';

export type CustomBookForm = UseFormReturn<CustomBookFormValues, unknown, CustomBookFields>;

interface CustomBookFormState {
  form: CustomBookForm;
  coverPicker: CoverPicker;
  submitForm: () => void;
}

function offerExistingBook(book: Book): Promise<Book | 'custom' | null> {
  return chooseAction<Book | 'custom'>({
    icon: BookCheck,
    title: 'Is this your book?',
    message: `“${book.title}” by ${book.author} is already in Inkgrove.`,
    actions: [
      { value: book, label: 'Yes, use this book' },
      { value: 'custom', label: 'No, add mine', variant: 'secondary' },
    ],
  });
}

export function useCustomBookForm(initialTitle: string): CustomBookFormState {
  const session = useSession();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const coverPicker = useCoverPicker();
  const { coverBase64 } = coverPicker;
  // One id per form, so that saving again after a failure cannot create a second book.
  const [bookId] = useState(createId);
  const form: CustomBookForm = useForm({
    resolver: zodResolver(customBookFormSchema),
    defaultValues: { title: initialTitle, author: '', year: '', totalPages: '' },
  });
  const { allowNavigation } = useDiscardConfirmation(
    form.formState.isDirty || coverBase64 !== null,
  );

  async function saveBook(fields: CustomBookFields): Promise<void> {
    const catalog = await queryClient
      .fetchQuery(createCatalogQuery(files))
      .catch((error: unknown) => {
        reportError('loadCatalog', error);
        return null;
      });
    const existingBook = await findExistingBook(session, catalog, fields);
    const choice = existingBook === null ? 'custom' : await offerExistingBook(existingBook);
    if (choice === null) {
      return;
    }
    if (choice === 'custom') {
      await addCustomBook(session, { ...fields, id: bookId, coverBase64 });
    } else {
      await getReadingListStore(session).getState().addBook(choice);
    }
    allowNavigation();
    router.dismissTo('/list');
  }

  function submitForm(): void {
    form
      .handleSubmit(saveBook)()
      .catch((error: unknown) => form.setError('root', { message: getErrorMessage(error) }));
  }

  return { form, coverPicker, submitForm };
}
