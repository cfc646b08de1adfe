import { zodResolver } from '@hookform/resolvers/zod';
import { readingGoalFormSchema, replaceReadingGoal } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { FormSheet } from '@/features/reading-list/components/FormSheet';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { updateUserSettings } from '@/lib/session/userDocument';
import { useSession } from '@/lib/session/useSession';

interface GoalSheetProps {
  year: number;
  onClose: () => void;
}

export function GoalSheet({ year, onClose }: GoalSheetProps): ReactElement {
  const session = useSession();
  const { readingGoals } = useCurrentUser();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(readingGoalFormSchema),
    defaultValues: { bookCount: readingGoals[year]?.toString() ?? '' },
  });

  const submitForm = handleSubmit(async ({ bookCount }) => {
    try {
      await updateUserSettings(session, {
        readingGoals: replaceReadingGoal(readingGoals, year, bookCount),
      });
      onClose();
    } catch (error) {
      setError('bookCount', { message: getErrorMessage(error) });
    }
  });

  return (
    <FormSheet
      title={`Your ${year} goal`}
      submitLabel="Save goal"
      formState={formState}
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
