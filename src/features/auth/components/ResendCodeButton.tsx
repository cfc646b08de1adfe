import { CODE_RESEND_INTERVAL_SECONDS, SECOND_MS } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { useServices } from '@/services/useServices';

import { requestCode } from '../api';
import { useSecondsUntil } from '../hooks/useSecondsUntil';

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
}

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactElement {
  const services = useServices();
  const [sentAt, setSentAt] = useState(Date.now);
  const [isSending, setIsSending] = useState(false);
  const remainingSeconds = useSecondsUntil(sentAt + CODE_RESEND_INTERVAL_SECONDS * SECOND_MS);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await requestCode(services, email);
      setSentAt(Date.now());
      onCodeSent();
      showToast({ tone: 'success', message: 'New code sent' });
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsSending(false);
    }
  }

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      label={isWaiting ? `Resend in ${remainingSeconds} s` : 'Resend code'}
      variant={isWaiting ? 'mutedText' : 'text'}
      size="medium"
      disabled={isWaiting}
      isLoading={isSending}
      onPress={() => void resendCode()}
      className="opacity-100"
    />
  );
}
