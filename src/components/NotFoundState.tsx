import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { navigateBack } from './navigateBack';

interface NotFoundStateProps {
  title: string;
  message?: string;
}

export function NotFoundState({
  title,
  message = 'It may have been removed, or the link may be out of date.',
}: NotFoundStateProps): ReactElement {
  return (
    <EmptyState
      icon={Compass}
      tone="info"
      title={title}
      message={message}
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}
