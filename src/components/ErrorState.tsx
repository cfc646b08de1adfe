import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';
import type { IconComponent } from './IconComponent';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconComponent;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
  className?: string;
}

export function ErrorState({
  title = 'This didn’t load',
  icon = CloudOff,
  onRetry,
  ...emptyStateProps
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={icon}
      tone="danger"
      title={title}
      action={{ label: 'Try again', onPress: onRetry }}
      {...emptyStateProps}
    />
  );
}
