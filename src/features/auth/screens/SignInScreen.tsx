import type { ReactElement } from 'react';

import { EmailCodeFlow } from '../components/EmailCodeFlow';

export function SignInScreen(): ReactElement {
  return (
    <EmailCodeFlow
      title="Sign in or create an account"
      description="No password to remember. We e-mail you a code, and a new address gets a new account."
    />
  );
}
