import {
  CODE_LIFETIME_MINUTES,
  type CodeSubmission,
  type VerifyCodeResponse,
} from '@inkgrove/domain';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { AccountConflict } from './AccountConflict';
import { AuthHeading } from './AuthHeading';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

type Step =
  | { name: 'email' | 'code' | 'verified'; email: string }
  | { name: 'conflict'; email: string; handle: string; submission: CodeSubmission };

interface EmailCodeFlowProps {
  title: string;
  description: string;
  onVerified?: () => void;
}

/** The steps that signing in and linking share. Only linking can reach the conflict step. */
export function EmailCodeFlow({
  title,
  description,
  onVerified,
}: EmailCodeFlowProps): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });
  const { email } = step;
  const hasPreviousStep = step.name === 'code' || step.name === 'conflict';
  const returnToEmailStep = (): void => setStep({ name: 'email', email });
  usePreventRemove(hasPreviousStep, returnToEmailStep);

  function handleResponse(response: VerifyCodeResponse, submission: CodeSubmission): void {
    if (response.status === 'conflict') {
      setStep({ name: 'conflict', email, handle: response.handle, submission });
    } else {
      setStep({ name: 'verified', email });
      onVerified?.();
    }
  }

  return (
    <ScrollScreen
      gradient="forest"
      header={<StackHeader onBack={hasPreviousStep ? returnToEmailStep : undefined} />}
    >
      {step.name === 'email' && (
        <>
          <AuthHeading title={title}>{description}</AuthHeading>
          <EmailForm
            defaultEmail={email}
            onCodeSent={(sentEmail) => setStep({ name: 'code', email: sentEmail })}
          />
        </>
      )}
      {(step.name === 'code' || step.name === 'verified') && (
        <>
          <AuthHeading title="Check your e-mail">
            We sent a code to<Text weight="semibold">{`\n${email}\n`}</Text>It works for{' '}
            {CODE_LIFETIME_MINUTES} minutes. If you don’t see it, look in spam.
          </AuthHeading>
          <CodeForm email={email} onResponse={handleResponse} />
        </>
      )}
      {step.name === 'conflict' && (
        <AccountConflict
          handle={step.handle}
          submission={step.submission}
          onChangeEmail={() => setStep({ name: 'email', email: '' })}
        />
      )}
    </ScrollScreen>
  );
}
