import type { Message } from '@inkgrove/domain';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { PressableScale } from '@/components/PressableScale';
import { reportError } from '@/lib/reportError';
import { useSession } from '@/lib/session/useSession';

import { hasPublicProfile } from '../api/authors';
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
  const session = useSession();
  const queryClient = useQueryClient();
  const { openAuthorActions } = useTimelineContext();
  const { authorId } = message;
  if (authorId === null) {
    return <View {...viewProps} />;
  }

  async function openAuthor(userId: string): Promise<void> {
    const isLinked = await queryClient
      .fetchQuery({
        queryKey: ['hasPublicProfile', userId],
        queryFn: () => hasPublicProfile(session, userId),
      })
      .catch((error: unknown) => reportError('hasPublicProfile', error));
    if (isLinked === true) {
      router.navigate(`/reader/${userId}`);
    } else {
      openAuthorActions(message);
    }
  }

  return (
    <PressableScale
      aria-label={`${message.authorHandle}, level ${message.authorLevel}`}
      onPress={() => void openAuthor(authorId)}
      onLongPress={() => openAuthorActions(message)}
      {...viewProps}
    />
  );
}
