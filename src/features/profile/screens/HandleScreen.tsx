import { getHandleLockedUntil, isSuspended } from '@inkgrove/domain';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { formatDate, formatTime } from '@/lib/formatDates';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useNow } from '@/lib/useNow';

import { HandleForm } from '../components/HandleForm';

export function HandleScreen(): ReactElement {
  const user = useCurrentUser();
  const now = useNow();
  // Read once, so that a successful save does not replace the form while the screen closes.
  const [handleChangedAt] = useState(user.handleChangedAt);
  const lockedUntil = Math.max(
    getHandleLockedUntil({ handleChangedAt }, now) ?? 0,
    user.suspendedUntil ?? 0,
  );

  function renderContent(): ReactElement {
    if (user.isAnonymous) {
      return (
        <EmptyState
          icon={AtSign}
          title="Choose your own handle."
          message={`Link an account to replace ${user.handle} with a name you pick.`}
          action={{ label: 'Link account', onPress: () => router.navigate('/link-account') }}
        />
      );
    }
    if (lockedUntil > now) {
      const reason = isSuspended(user, now)
        ? 'Your account is suspended.'
        : 'A handle changes once a week.';
      return (
        <EmptyState
          icon={Clock}
          title={`You’re ${user.handle} for now.`}
          message={`${reason} You can choose a new handle on ${formatDate(lockedUntil, now)} at ${formatTime(lockedUntil)}.`}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      );
    }
    return <HandleForm user={user} />;
  }

  return <ScrollScreen header={<StackHeader title="Handle" />}>{renderContent()}</ScrollScreen>;
}
