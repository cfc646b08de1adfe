import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { NotFoundState } from '@/components/NotFoundState';
import { RowSkeletons } from '@/components/RowSkeletons';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useIsOnline } from '@/lib/useIsOnline';

/** A club's screen while it loads, and for a club that the device does not have. */
export function ClubUnavailable({ isLoading }: { isLoading: boolean }): ReactElement {
  const isOnline = useIsOnline();

  function renderContent(): ReactElement {
    if (isLoading) {
      return <RowSkeletons leading="avatar" />;
    }
    return isOnline ? (
      <NotFoundState
        title="This club was not found."
        message="It may have been deleted, or you may no longer be in it."
      />
    ) : (
      <EmptyState
        icon={WifiOff}
        title="You’re offline."
        message="Reconnect to open this club."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }

  return <ScrollScreen header={<StackHeader />}>{renderContent()}</ScrollScreen>;
}
