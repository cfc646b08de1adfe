import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
  className?: string;
}

export function ErrorState({
  title = 'This didn’t load',
  onRetry,
  ...emptyStateProps
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      tone="danger"
      title={title}
      action={{ label: 'Try again', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
