import type { Attendance } from '@inkgrove/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { ProfileLinkRow } from '@/features/auth/components/ProfileLinkRow';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { type Subscribe, useLiveData } from '@/lib/firebase/useLiveData';
import { useSession } from '@/lib/session/useSession';

import { subscribeToClubAttendances } from '../api/participants';

const MAX_AVATAR_COUNT = 5;

interface ClubAttendeesProps {
  clubId: string;
  eventId: string;
}

/** Who is going to a club's event. Renders nothing until somebody is. */
export function ClubAttendees({ clubId, eventId }: ClubAttendeesProps): ReactElement | null {
  const session = useSession();
  const blockedUserIds = useBlockedUserIds();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data = [] } = useLiveData(
    useCallback<Subscribe<Attendance[]>>(
      (observer) => subscribeToClubAttendances(session, clubId, eventId, observer),
      [session, clubId, eventId],
    ),
  );
  const attendances = data.filter(({ userId }) => !blockedUserIds.has(userId));

  if (attendances.length === 0) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-between gap-3">
      <View className="flex-row pl-2">
        {attendances.slice(0, MAX_AVATAR_COUNT).map(({ userId, handle }) => (
          <View key={userId} className="-ml-2 rounded-full border-2 border-background">
            <Avatar userId={userId} handle={handle} size={32} />
          </View>
        ))}
      </View>
      <Button
        label="See who’s going"
        variant="mutedText"
        size="small"
        className="shrink"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title="Who’s going" onClose={() => setIsSheetOpen(false)}>
        {attendances.map(({ userId, handle }) => (
          <ProfileLinkRow key={userId} userId={userId} handle={handle} trailing={null} />
        ))}
      </Sheet>
    </View>
  );
}
