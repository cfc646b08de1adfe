import {
  type AccountConflictResponse,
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
  | {
      name: 'conflict';
      email: string;
      account: AccountConflictResponse;
      submission: CodeSubmission;
    };

interface EmailCodeFlowProps {
  title: string;
  description: string;
  onVerified?: () => void;
}

function CodeHeading({ email, isNewCode }: { email: string; isNewCode: boolean }): ReactElement {
  const address = <Text weight="semibold">{`\n${email}\n`}</Text>;
  return isNewCode ? (
    <AuthHeading title="Check your e-mail">
      We sent a code to{address}It works for {CODE_LIFETIME_MINUTES} minutes. If you don’t see it,
      look in spam.
    </AuthHeading>
  ) : (
    <AuthHeading title="No new code yet">
      You just asked for a code for{address}If that one is used or locked, get a new one when the
      countdown ends.
    </AuthHeading>
  );
}

/** The steps that signing in and linking share. Only linking can reach the conflict step. */
export function EmailCodeFlow({
  title,
  description,
  onVerified,
}: EmailCodeFlowProps): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });
  const [isNewCode, setIsNewCode] = useState(true);
  const { email } = step;
  const hasPreviousStep = step.name === 'code' || step.name === 'conflict';
  const returnToEmailStep = (): void => setStep({ name: 'email', email });
  usePreventRemove(hasPreviousStep, returnToEmailStep);

  function openCodeStep(codeEmail: string, wasCodeSent: boolean): void {
    setIsNewCode(wasCodeSent);
    setStep({ name: 'code', email: codeEmail });
  }

  function handleResponse(response: VerifyCodeResponse, submission: CodeSubmission): void {
    if (response.status === 'conflict') {
      setStep({ name: 'conflict', email, account: response, submission });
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
          <EmailForm defaultEmail={email} onContinue={openCodeStep} />
        </>
      )}
      {(step.name === 'code' || step.name === 'verified') && (
        <>
          <CodeHeading email={email} isNewCode={isNewCode} />
          <CodeForm
            email={email}
            onCodeResent={() => setIsNewCode(true)}
            onResponse={handleResponse}
          />
        </>
      )}
      {step.name === 'conflict' && (
        <AccountConflict
          account={step.account}
          submission={step.submission}
          onCodeSent={() => openCodeStep(email, true)}
          onChangeEmail={() => setStep({ name: 'email', email: '' })}
        />
      )}
    </ScrollScreen>
  );
}
