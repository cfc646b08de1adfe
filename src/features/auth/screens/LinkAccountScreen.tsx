import { type ReactElement, useEffect, useState } from 'react';

import { navigateBack } from '@/components/navigateBack';
import { triggerHaptic } from '@/components/triggerHaptic';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { EmailCodeFlow } from '../components/EmailCodeFlow';
import { showSignInToast } from '../showSignInToast';

export function LinkAccountScreen(): ReactElement {
  const { isAnonymous, handle } = useCurrentUser();
  const [isVerified, setIsVerified] = useState(!isAnonymous);
  // Waits for the user document too, which the action that asked for linking reads.
  const isLinked = isVerified && !isAnonymous;

  useEffect(() => {
    if (isLinked) {
      triggerHaptic('success');
      showSignInToast('Account linked', handle);
      navigateBack();
    }
  }, [isLinked, handle]);

  return (
    <EmailCodeFlow
      title="Link your account"
      description="Keep your list, rooms and stars on any phone. You also get a public profile, and can follow readers and host meetups."
      onVerified={() => setIsVerified(true)}
    />
  );
}
