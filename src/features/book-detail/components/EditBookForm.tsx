import { zodResolver } from '@hookform/resolvers/zod';
import {
  type BookDetails,
  bookDetailsFormSchema,
  type BookDetailsFormValues,
  type CustomBook,
  type UpdateCustomBookRequest,
} from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { IconText } from '@/components/IconText';
import { navigateBack } from '@/components/navigateBack';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toasts';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { CoverField } from '@/features/book-search/components/CoverField';
import {
  NAME_FIELD_PROPS,
  NUMBER_FIELD_PROPS,
} from '@/features/book-search/components/CustomBookFields';
import { type CoverPicker, useCoverPicker } from '@/features/book-search/hooks/useCoverPicker';
import { CUSTOM_BOOK_QUERY_KEY } from '@/features/books/api';
import { useBookCoverUri } from '@/features/books/hooks/useCoverUri';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useSuspensionEnd } from '@/features/moderation/hooks/useSuspensionEnd';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { updateCustomBook } from '../api';
import { MergeBookButton } from './MergeBookButton';
import { WithdrawBookButton } from './WithdrawBookButton';

function getFormValues({ title, author, year, series }: CustomBook): BookDetailsFormValues {
  return {
    title,
    author,
    year: year?.toString() ?? '',
    seriesName: series?.name ?? '',
    seriesNumber: series?.number?.toString() ?? '',
  };
}

function getCoverEdit({ isChanged, coverBase64 }: CoverPicker): UpdateCustomBookRequest['cover'] {
  if (!isChanged) {
    return 'keep';
  }
  return coverBase64 === null ? 'remove' : { jpegBase64: coverBase64 };
}

export function EditBookForm({ book }: { book: CustomBook }): ReactElement {
  const session = useSession();
  const queryClient = useQueryClient();
  const isModerator = useCurrentUser().role === 'moderator';
  const isOnline = useIsOnline();
  const isSuspended = useSuspensionEnd() !== null;
  const coverPicker = useCoverPicker(useBookCoverUri(book));
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(bookDetailsFormSchema),
    defaultValues: getFormValues(book),
  });
  const isChanged = formState.isDirty || coverPicker.isChanged;
  const { allowNavigation } = useDiscardConfirmation(isChanged);
  const errorMessage = formState.errors.root?.message;

  function finishEditing(message: string, navigate: () => void = navigateBack): void {
    allowNavigation();
    navigate();
    showToast({ tone: 'success', message });
    void queryClient.invalidateQueries({ queryKey: [CUSTOM_BOOK_QUERY_KEY] });
  }

  async function saveDetails(details: BookDetails): Promise<void> {
    try {
      const cover = getCoverEdit(coverPicker);
      const bookId = await updateCustomBook(session, { bookId: book.id, details, cover });
      // The screen below shows the old id, which a different book no longer has.
      finishEditing(
        'Book updated',
        bookId === book.id ? navigateBack : () => router.dismissTo('/list'),
      );
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title={isModerator ? 'Correct book' : 'Edit book'} />}
      footer={
        <>
          {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
          {!isOnline && (
            <OfflineNotice message="Offline. Editing needs a connection." className="px-0 py-0" />
          )}
          <Button
            label="Save changes"
            isLoading={formState.isSubmitting}
            disabled={!isChanged || !isOnline || isSuspended || coverPicker.isLoading}
            onPress={() => void handleSubmit(saveDetails)()}
          />
        </>
      }
    >
      <SuspensionNotice activity="edit your books" />
      <CoverField {...coverPicker} />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="title"
        label="Title"
        onSubmitEditing={() => setFocus('author')}
      />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="author"
        label="Author"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('seriesName')}
      />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="seriesName"
        label="Series"
        placeholder="Optional"
        onSubmitEditing={() => setFocus('seriesNumber')}
      />
      <View className="flex-row gap-3">
        <FormTextField
          {...NUMBER_FIELD_PROPS}
          control={control}
          name="seriesNumber"
          label="No. in series"
          inputMode="decimal"
        />
        <FormTextField {...NUMBER_FIELD_PROPS} control={control} name="year" label="Year" />
      </View>
      <IconText icon={Info}>
        {isModerator
          ? 'Every reader sees the correction, and the reader who added the book can no longer edit it.'
          : 'Every reader sees your changes. Once others use the book, only a moderator can turn it into a different one.'}
      </IconText>
      {isModerator && (
        <MergeBookButton duplicate={book} onMerged={() => finishEditing('Books merged')} />
      )}
      {book.createdBy === session.uid && !book.isLocked && (
        <WithdrawBookButton book={book} onWithdrawn={() => finishEditing('Book withdrawn')} />
      )}
    </ScrollScreen>
  );
}
