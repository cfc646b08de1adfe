import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSessionManager } from '@/lib/session/useSessionManager';

export function SessionErrorScreen({ error }: { error: unknown }): ReactElement {
  const { retry } = useSessionManager();
  return (
    <Screen gradient="forest" className="justify-center px-5">
      <ErrorState
        title="Your account didn’t open"
        message={getErrorMessage(error)}
        onRetry={retry}
      />
    </Screen>
  );
}
