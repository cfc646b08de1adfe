import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Book,
  type Catalog,
  type CustomBookFields,
  customBookFormSchema,
  type CustomBookFormValues,
  type ListStatus,
  splitBookQuery,
} from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import BookCheck from 'lucide-react-native/icons/book-check';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { chooseAction } from '@/components/dialogs';
import { showToast } from '@/components/toasts';
import { createCatalogQuery } from '@/features/books/createCatalogQuery';
import { getReadingListStore } from '@/features/reading-list/store';
import { getErrorMessage } from '@/lib/errorMessages';
import { reportError } from '@/lib/reportError';
import type { Session } from '@/lib/session/Session';
import { useSession } from '@/lib/session/useSession';
import { useServices } from '@/services/useServices';

import { findExistingBook } from '../findExistingBook';
import { addCustomBook, addExistingBook, type BookDraft, createTypedBook } from '../store';

export interface CustomBookForm {
  form: UseFormReturn<CustomBookFormValues, unknown, CustomBookFields>;
  status: ListStatus;
  selectStatus: (status: ListStatus) => void;
  /** Calls `onAdded` with the listed book, which may be one that existed already. */
  submitForm: (onAdded: (book: Book) => void) => Promise<void>;
}

/** Resolves to null when the reader cancels the question. */
function askIsSameBook(book: Book): Promise<boolean | null> {
  return chooseAction<boolean>({
    icon: BookCheck,
    title: 'Is this your book?',
    message: `“${book.title}” by ${book.author} is already in Inkgrove.`,
    actions: [
      { value: true, label: 'Yes, use this book' },
      { value: false, label: 'No, add mine', variant: 'secondary' },
    ],
  });
}

/** Returns null when the reader cancels. */
async function addDraft(
  session: Session,
  catalog: Catalog | null,
  draft: BookDraft,
): Promise<Book | null> {
  const match = await findExistingBook(session, catalog, createTypedBook(draft));
  const isSameBook = match?.similarity === 'unsure' ? await askIsSameBook(match.item) : true;
  if (isSameBook === null) {
    return null;
  }
  if (match === null || !isSameBook) {
    return addCustomBook(session, draft);
  }
  const book = match.item;
  if (getReadingListStore(session).getState().entriesByBookId.get(book.id)?.deletedAt === null) {
    showToast({ message: 'Already on your list', detail: book.title });
  }
  await addExistingBook(session, book, draft);
  return book;
}

/** `queryText` is the search that did not find the book. */
export function useCustomBookForm(queryText: string, coverBase64: string | null): CustomBookForm {
  const session = useSession();
  const { files } = useServices();
  const queryClient = useQueryClient();
  const [status, selectStatus] = useState<ListStatus>('want');
  const form: CustomBookForm['form'] = useForm({
    resolver: zodResolver(customBookFormSchema),
    defaultValues: { ...splitBookQuery(queryText), year: '', totalPages: '' },
  });

  function loadCatalog(): Promise<Catalog | null> {
    return queryClient.fetchQuery(createCatalogQuery(files)).catch((error: unknown) => {
      reportError('loadCatalog', error);
      return null;
    });
  }

  function submitForm(onAdded: (book: Book) => void): Promise<void> {
    return form
      .handleSubmit(async (fields) => {
        const draft = { ...fields, status, coverBase64 };
        const book = await addDraft(session, await loadCatalog(), draft);
        if (book !== null) {
          onAdded(book);
        }
      })()
      .catch((error: unknown) => form.setError('root', { message: getErrorMessage(error) }));
  }

  return { form, status, selectStatus, submitForm };
}
