import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { runInBackground } from '@/lib/reportError';

/** Replaces a screen that threw while rendering. The session above it, and its outbox, keep running. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  function retryRender(): void {
    runInBackground('retry', retry());
  }

  function openRooms(): void {
    router.replace('/');
    retryRender();
  }

  return (
    <ScrollScreen gradient="forest">
      <ErrorState
        icon={TriangleAlert}
        title="This screen stopped working"
        message="Your list and your unsent messages are safe."
        onRetry={retryRender}
        secondaryAction={{ label: 'Go to Rooms', onPress: openRooms }}
      />
    </ScrollScreen>
  );
}
