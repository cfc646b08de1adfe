import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { DownloadDataRow } from '@/features/data-download/components/DownloadDataRow';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { LinkedEmailRow } from '../components/LinkedEmailRow';
import { PreferenceGroup } from '../components/PreferenceGroup';
import { RouteRow } from '../components/RouteRow';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <ScrollScreen header={<StackHeader title="Settings" />} className="gap-5">
      <ListGroup title="Account">
        {user.isAnonymous ? (
          <RouteRow
            icon={Mail}
            title="Link account"
            subtitle="Keep your list and stars on any phone"
            path="/link-account"
          />
        ) : (
          <RouteRow icon={AtSign} title="Handle" subtitle={user.handle} path="/handle" />
        )}
        {!user.isAnonymous && <LinkedEmailRow />}
        <RouteRow icon={Ban} title="Blocked readers" path="/blocked" />
        <DownloadDataRow />
      </ListGroup>
      <PreferenceGroup title="Privacy and notifications" />
      <ListGroup title="Inkgrove">
        <RouteRow icon={ScrollText} title="Community rules" path="/info/community-rules" />
        <RouteRow icon={Lock} title="Privacy" path="/info/privacy" />
        <RouteRow icon={LifeBuoy} title="Help" path="/info/help" />
        <RouteRow icon={Info} title="About" path="/info/about" />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={LogOut}
          title={isSigningOut ? 'Signing out…' : 'Sign out'}
          trailing={null}
          disabled={isSigningOut}
          onPress={signOut}
        />
        <RouteRow icon={Trash} title="Delete my data" isDanger path="/delete-data" />
      </ListGroup>
    </ScrollScreen>
  );
}
