import { zodResolver } from '@hookform/resolvers/zod';
import { readingGoalFormSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { saveReadingGoal } from '../api';

interface GoalSheetProps {
  year: number;
  onClose: () => void;
}

export function GoalSheet({ year, onClose }: GoalSheetProps): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { readingGoals } = useCurrentUser();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(readingGoalFormSchema),
    defaultValues: { bookCount: readingGoals[year]?.toString() ?? '' },
  });

  const submitForm = handleSubmit(async ({ bookCount }) => {
    try {
      await saveReadingGoal(session, year, bookCount);
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={`Your ${year} goal`}
      submitLabel="Save goal"
      formState={formState}
      errorMessage={formState.errors.root?.message}
      offlineMessage={isOnline ? undefined : 'Offline. Saving a goal needs a connection.'}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="bookCount"
        label="Number of books"
        hint="Only you see it. Leave it empty for no goal."
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => void submitForm()}
      />
    </FormSheet>
  );
}
