import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { runInBackground } from '@/lib/reportError';

/** Replaces a screen that threw while rendering. The session above it, and its outbox, keep running. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function renderAgain(): void {
    runInBackground('retry', retry());
  }

  function openRooms(): void {
    router.replace('/');
    renderAgain();
  }

  return (
    <Screen gradient="forest" className="justify-center px-5">
      <ErrorState
        title="This screen stopped working"
        message="Your list and your unsent messages are safe."
        onRetry={renderAgain}
        secondaryAction={{ label: 'Go to Rooms', onPress: openRooms }}
      />
    </Screen>
  );
}
