import { CONTENT_WARNING_LABELS, CONTENT_WARNINGS, type ContentWarning } from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { CheckboxRow } from '@/components/CheckboxRow';
import { FormSheet } from '@/components/FormSheet';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { setContentWarnings } from '../api';
import { getCommunityQueryKey } from '../hooks/useBookCommunity';

interface ContentWarningSheetProps {
  bookId: string;
  ownWarnings: ContentWarning[];
  onClose: () => void;
}

export function ContentWarningSheet({
  bookId,
  ownWarnings,
  onClose,
}: ContentWarningSheetProps): ReactElement {
  const session = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { warnings: ownWarnings },
  });
  const { field } = useController({ control, name: 'warnings' });

  function toggleWarning(toggledWarning: ContentWarning, isChecked: boolean): void {
    field.onChange(
      CONTENT_WARNINGS.filter((warning) =>
        warning === toggledWarning ? isChecked : field.value.includes(warning),
      ),
    );
  }

  const submitForm = handleSubmit(async ({ warnings }) => {
    try {
      await setContentWarnings(session, bookId, warnings);
      await queryClient.invalidateQueries({ queryKey: getCommunityQueryKey(bookId) });
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title="What is in this book?"
      subtitle="Others see how many readers chose each, never who."
      submitLabel="Save warnings"
      formState={formState}
      errorMessage={formState.errors.root?.message}
      offlineMessage={isOnline ? undefined : 'Offline. Saving needs a connection.'}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {CONTENT_WARNINGS.map((warning) => (
        <CheckboxRow
          key={warning}
          title={CONTENT_WARNING_LABELS[warning]}
          isChecked={field.value.includes(warning)}
          onChange={(isChecked) => toggleWarning(warning, isChecked)}
        />
      ))}
    </FormSheet>
  );
}
