import type { ReactElement } from 'react';

import { PressableScale, type PressableScaleProps } from '@/components/PressableScale';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';

import { useOpenProfileIfLinked } from '../hooks/useOpenProfileIfLinked';

interface ProfileLinkProps extends PressableScaleProps {
  userId: string;
  handle: string;
}

/** Wraps the handle of a user who may be anonymous. */
export function ProfileLink({ userId, handle, ...pressableProps }: ProfileLinkProps): ReactElement {
  const openProfileIfLinked = useOpenProfileIfLinked();

  async function openProfile(): Promise<void> {
    if (!(await openProfileIfLinked(userId))) {
      showToast({ message: `${handle} has no public profile.` });
    }
  }

  return (
    <PressableScale
      role="link"
      aria-label={handle}
      pressedScale={0.985}
      onPress={() => void openProfile().catch(showErrorToast)}
      {...pressableProps}
    />
  );
}
