import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowSkeletons } from '@/components/RowSkeletons';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/errorMessages';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { getMembershipStore } from '../stores/membershipStore';

export function JoinedRoomsPlaceholder({ isLoaded }: { isLoaded: boolean }): ReactElement {
  const isOnline = useIsOnline();
  const error = useStore(getMembershipStore(useSession()), (state) => state.error);
  if (isLoaded) {
    return (
      <Card className="mx-5 py-2">
        <ListRow
          icon={MessagesSquare}
          title="Join a room to start talking."
          subtitle="Pick a genre below, or search for the book you’re reading."
        />
      </Card>
    );
  }
  if (!isOnline) {
    return (
      <Text color="muted" className="px-5">
        Your rooms load when you reconnect.
      </Text>
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        title="Your rooms didn’t load"
        message={`${getErrorMessage(error)} We’ll keep trying.`}
        className="mx-5"
      />
    );
  }
  return <RowSkeletons count={2} className="px-5" />;
}
