import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSessionManager } from '@/lib/session/useSessionManager';

export function SessionErrorScreen({ error }: { error: unknown }): ReactElement {
  const { retry } = useSessionManager();
  return (
    <ScrollScreen gradient="forest">
      <ErrorState
        title="Your account didn’t open"
        message={getErrorMessage(error)}
        onRetry={retry}
      />
    </ScrollScreen>
  );
}
