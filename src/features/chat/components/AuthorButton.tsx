import type { Message } from '@inkgrove/domain';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { triggerHaptic } from '@/components/triggerHaptic';
import { useOpenProfileIfLinked } from '@/features/auth/hooks/useOpenProfileIfLinked';
import { reportError } from '@/lib/reportError';

import { useTimelineContext } from '../hooks/useTimelineContext';

interface AuthorButtonProps extends Pick<
  ViewProps,
  'className' | 'hitSlop' | 'aria-hidden' | 'tabIndex'
> {
  message: Message;
  children: ReactNode;
}

/** A tap opens the author's profile, or Block and Report when there is none to open. */
export function AuthorButton({ message, ...viewProps }: AuthorButtonProps): ReactElement {
  const openProfileIfLinked = useOpenProfileIfLinked();
  const { openAuthorActions } = useTimelineContext();
  const { authorId } = message;
  if (authorId === null) {
    return <View {...viewProps} />;
  }

  async function openAuthor(userId: string): Promise<void> {
    const isOpened = await openProfileIfLinked(userId).catch((error: unknown) =>
      reportError('openProfileIfLinked', error),
    );
    if (isOpened !== true) {
      openAuthorActions(message);
    }
  }

  return (
    <PressableScale
      aria-label={`${message.authorHandle}, level ${message.authorLevel}`}
      onPress={() => void openAuthor(authorId)}
      onLongPress={() => {
        triggerHaptic('medium');
        openAuthorActions(message);
      }}
      {...viewProps}
    />
  );
}
