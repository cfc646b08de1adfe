import { DELETED_READER_HANDLE, isSuspended, MODERATION_RETENTION_DAYS } from '@inkgrove/domain';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { CheckboxRow } from '@/components/CheckboxRow';
import { confirmAction } from '@/components/dialogs';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toasts';
import { getErrorMessage } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useSession } from '@/lib/session/useSession';
import { useSessionManager } from '@/lib/session/useSessionManager';
import { useIsOnline } from '@/lib/useIsOnline';
import { useNow } from '@/lib/useNow';

import { requestDeletion } from '../api';

const ANONYMOUS_DESCRIPTIONS = {
  account: 'Handle, location, stars and notifications',
  meetups: 'Your seats are freed',
};
const LINKED_DESCRIPTIONS = {
  account: 'Profile, handle, e-mail address, location, stars and notifications',
  meetups: 'Your seats are freed. Meetups you host are cancelled, and readers going are told',
};

export function DeleteDataScreen(): ReactElement {
  const session = useSession();
  const { signOut } = useSessionManager();
  const user = useCurrentUser();
  const now = useNow();
  const descriptions = user.isAnonymous ? ANONYMOUS_DESCRIPTIONS : LINKED_DESCRIPTIONS;
  const isOnline = useIsOnline();
  const [shouldEraseMessages, setShouldEraseMessages] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => {
      await requestDeletion(session, { shouldEraseMessages });
      await signOut();
      showToast({ tone: 'success', message: 'Your account is deleted.' });
    },
  });
  const hasFailed = deletion.isError && isOnline;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: TriangleAlert,
      title: 'Delete your data?',
      message: 'This can’t be undone. To keep your list, export it from Profile first.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <ScrollScreen
      header={<StackHeader title="Delete your data" />}
      footer={
        <>
          {hasFailed && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
          {!isOnline && <OfflineNotice message="Offline. Deleting needs a connection." />}
          <CheckboxRow
            title="Also erase my messages"
            isChecked={shouldEraseMessages}
            disabled={deletion.isPending}
            onChange={setShouldEraseMessages}
            className="min-h-11 px-2 py-0"
          />
          <Button
            label={hasFailed ? 'Try again' : 'Delete my data'}
            variant="danger"
            disabled={!isOnline}
            isLoading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <ListGroup title="What goes">
        <ListRow icon={User} title="Your account" subtitle={descriptions.account} />
        <ListRow
          icon={BookOpen}
          title="Your reading"
          subtitle="List, tags, journal, ratings, reviews, rooms, reactions, follows and blocks"
        />
        <ListRow icon={CalendarX} title="Your meetups" subtitle={descriptions.meetups} />
        {!user.isAnonymous && (
          <ListRow
            icon={Users}
            title="Your clubs"
            subtitle="You leave them. One you own passes to its longest-standing member"
          />
        )}
      </ListGroup>
      <ListGroup title="What stays">
        {!shouldEraseMessages && (
          <ListRow
            icon={MessagesSquare}
            title="Your messages"
            subtitle={`Shown as “${DELETED_READER_HANDLE}”`}
          />
        )}
        <ListRow
          icon={BookPlus}
          title="Books you added and meetup titles"
          subtitle="Kept with no link to you"
        />
        <ListRow
          icon={Flag}
          title="Reports by or about you"
          subtitle={`Kept for moderators, up to ${MODERATION_RETENTION_DAYS} days`}
        />
        {isSuspended(user, now) && (
          <ListRow
            icon={Clock}
            title="Your suspension"
            subtitle="A new account on this phone or with your address serves the rest"
          />
        )}
      </ListGroup>
    </ScrollScreen>
  );
}
