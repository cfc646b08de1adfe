import { zodResolver } from '@hookform/resolvers/zod';
import {
  changeHandleContract,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  isGeneratedHandle,
  type User,
} from '@inkgrove/domain';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { navigateBack } from '@/components/navigateBack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toasts';
import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';
import { SubmitSection } from '@/features/auth/components/SubmitSection';
import { getErrorMessage } from '@/lib/errorMessages';
import { getErrorReason } from '@/lib/getErrorReason';
import { useSession } from '@/lib/session/useSession';

import { changeHandle } from '../api';

export function HandleForm({ user }: { user: User }): ReactElement {
  const session = useSession();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(changeHandleContract.requestSchema),
    defaultValues: { handle: isGeneratedHandle(user.handle) ? '' : user.handle },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const { allowNavigation } = useDiscardConfirmation(isDirty);

  async function saveHandle({ handle }: { handle: string }): Promise<void> {
    try {
      await changeHandle(session, handle);
    } catch (error) {
      setError(getErrorReason(error) === 'handle_taken' ? 'handle' : 'root', {
        message: getErrorMessage(error),
      });
      return;
    }
    showToast({ tone: 'success', message: `You’re now ${handle}` });
    allowNavigation();
    navigateBack();
  }

  function submitForm(): void {
    if (!isSubmitting) {
      void handleSubmit(saveHandle)();
    }
  }

  return (
    <>
      <Text color="muted">
        Other readers see and find you by this name, so leave out your real one. Your earlier
        messages show it too. You can change it once a week.
      </Text>
      <FormTextField
        control={control}
        name="handle"
        label="Your handle"
        hint={`${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} letters, digits, dots, hyphens or underscores.`}
        placeholder="night.owl"
        icon={AtSign}
        characterLimit={MAX_HANDLE_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitSection
        label="Save handle"
        errorMessage={errors.root?.message}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
      />
    </>
  );
}
