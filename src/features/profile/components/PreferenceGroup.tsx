import type { UserSettings } from '@inkgrove/domain';
import Bell from 'lucide-react-native/icons/bell';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { OfflineNotice } from '@/components/OfflineNotice';
import { SwitchRow } from '@/components/SwitchRow';
import { showToast } from '@/components/toasts';
import { LocationSharingRow } from '@/features/location/components/LocationSharingRow';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { updateUserSettings } from '@/lib/session/userDocument';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { ListVisibilityRow } from './ListVisibilityRow';

export function PreferenceGroup({ title }: { title?: string }): ReactElement {
  const session = useSession();
  const user = useCurrentUser();
  const isOnline = useIsOnline();

  function saveSettings(settings: Partial<UserSettings>): void {
    updateUserSettings(session, settings).catch((error: unknown) =>
      showToast({
        tone: 'error',
        message: 'That setting wasn’t saved',
        detail: getErrorMessage(error),
      }),
    );
  }

  return (
    <ListGroup title={title}>
      {!isOnline && <OfflineNotice message="Offline. Connect to change these." className="px-0" />}
      <LocationSharingRow />
      <ListVisibilityRow
        value={user.listVisibility}
        isAnonymous={user.isAnonymous}
        onChange={(listVisibility) => saveSettings({ listVisibility })}
      />
      {!user.isAnonymous && (
        <SwitchRow
          icon={UserRoundCheck}
          title="Approve new followers"
          subtitle={user.requiresFollowApproval ? 'On. Current followers stay.' : 'Off'}
          value={user.requiresFollowApproval}
          onValueChange={(requiresFollowApproval) => saveSettings({ requiresFollowApproval })}
        />
      )}
      <SwitchRow
        icon={Bell}
        title="Notifications"
        subtitle={
          user.notificationsEnabled
            ? 'On, with reminders and mail'
            : 'Off. Meetup changes still arrive, silently.'
        }
        value={user.notificationsEnabled}
        onValueChange={(notificationsEnabled) => saveSettings({ notificationsEnabled })}
      />
    </ListGroup>
  );
}
