import type { ReactElement } from 'react';

import { useSessionManager } from '@/lib/session/useSessionManager';

import { EmailCodeFlow } from '../components/EmailCodeFlow';
import { runWhenSessionOpens } from '../runWhenSessionOpens';
import { showSignInToast } from '../showSignInToast';

export function SignInScreen(): ReactElement {
  const sessionManager = useSessionManager();

  function announceSignIn(): void {
    runWhenSessionOpens(sessionManager, ({ handle }) => showSignInToast('Signed in', handle));
  }

  return (
    <EmailCodeFlow
      title="Sign in or create an account"
      description="No password to remember. We e-mail you a code, and a new address gets a new account."
      onVerified={announceSignIn}
    />
  );
}
