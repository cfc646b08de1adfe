import { zodResolver } from '@hookform/resolvers/zod';
import {
  codeSchema,
  type CodeSubmission,
  extractCodeDigits,
  type VerifyCodeResponse,
} from '@inkgrove/domain';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { createId } from '@/lib/createId';
import { getErrorMessage } from '@/lib/errorMessages';
import { getErrorReason } from '@/lib/getErrorReason';
import { runInBackground } from '@/lib/reportError';
import { useServices } from '@/services/useServices';

import { verifyCode } from '../api';
import { CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitSection } from './SubmitSection';

const formSchema = z.object({ code: codeSchema });

interface CodeFormProps {
  email: string;
  onCodeResent: () => void;
  onResponse: (response: VerifyCodeResponse, submission: CodeSubmission) => void;
}

export function CodeForm({ email, onCodeResent, onResponse }: CodeFormProps): ReactElement {
  const services = useServices();
  // Every attempt shares one id, so the server accepts a retry after a lost response.
  const [requestId] = useState(createId);
  const { control, handleSubmit, setError, clearErrors, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field } = useController({ control, name: 'code' });
  const { errors, isSubmitting, isSubmitSuccessful } = formState;
  const isBusy = isSubmitting || isSubmitSuccessful;

  const submitForm = handleSubmit(async ({ code }) => {
    const submission = { email, code, requestId };
    try {
      onResponse(await verifyCode(services, submission), submission);
    } catch (error) {
      const isCodeRejected = getErrorReason(error).startsWith('code_');
      if (isCodeRejected) {
        field.onChange('');
      }
      setError(isCodeRejected ? 'code' : 'root', { message: getErrorMessage(error) });
    }
  });

  function changeCode(digits: string): void {
    if (isBusy) {
      return;
    }
    clearErrors();
    field.onChange(digits);
    if (codeSchema.safeParse(digits).success) {
      void submitForm();
    }
  }

  async function pasteCode(): Promise<void> {
    const digits = extractCodeDigits(await getStringAsync());
    if (codeSchema.safeParse(digits).success) {
      changeCode(digits);
    } else {
      setError('code', { message: 'Copy the code from the e-mail first' });
    }
  }

  return (
    <>
      <CodeInput value={field.value} error={errors.code?.message} onChange={changeCode} />
      <SubmitSection
        label="Continue"
        errorMessage={errors.root?.message}
        isSubmitting={isBusy}
        onSubmit={() => void submitForm()}
      />
      <View className="-mt-2 flex-row flex-wrap justify-between">
        <Button
          label="Paste code"
          icon={ClipboardPaste}
          variant="text"
          size="medium"
          onPress={() => runInBackground('pasteCode', pasteCode())}
        />
        <ResendCodeButton
          email={email}
          onCodeSent={() => {
            reset();
            onCodeResent();
          }}
        />
      </View>
    </>
  );
}
