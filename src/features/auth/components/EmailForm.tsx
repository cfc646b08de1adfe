import { zodResolver } from '@hookform/resolvers/zod';
import { requestCodeContract } from '@inkgrove/domain';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import { getErrorMessage } from '@/lib/errorMessages';
import { getErrorReason } from '@/lib/getErrorReason';
import { useServices } from '@/services/useServices';

import { requestCode } from '../api';
import { SubmitSection } from './SubmitSection';

interface EmailFormProps {
  defaultEmail: string;
  /** `isNewCode` is false when the server sent none, because the previous one is too recent. */
  onContinue: (email: string, isNewCode: boolean) => void;
}

export function EmailForm({ defaultEmail, onContinue }: EmailFormProps): ReactElement {
  const services = useServices();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestCodeContract.requestSchema.pick({ email: true })),
    defaultValues: { email: defaultEmail },
  });

  async function sendCode({ email }: { email: string }): Promise<void> {
    try {
      await requestCode(services, email);
      onContinue(email, true);
    } catch (error) {
      // After a lost response or a step back, the previous code can still be valid.
      if (getErrorReason(error) === 'code_resend_too_soon') {
        onContinue(email, false);
      } else {
        setError('root', { message: getErrorMessage(error) });
      }
    }
  }

  function submitForm(): void {
    if (!formState.isSubmitting) {
      void handleSubmit(sendCode)();
    }
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        hint="For sign-in codes and meetup changes. No other reader sees it."
        placeholder="name@example.com"
        icon={Mail}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <SubmitSection
        label="Send code"
        errorMessage={formState.errors.root?.message}
        isSubmitting={formState.isSubmitting}
        onSubmit={submitForm}
      />
    </>
  );
}
