import { router, useScrollToTop } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListGroup } from '@/components/ListGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TabHeader } from '@/components/TabHeader';
import { SuspensionNotice } from '@/features/moderation/components/SuspensionNotice';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import { CommunityGroup } from '../components/CommunityGroup';
import { LevelCard } from '../components/LevelCard';
import { LibraryGroup } from '../components/LibraryGroup';
import { ModerationGroup } from '../components/ModerationGroup';
import { PreferenceGroup } from '../components/PreferenceGroup';
import { ProfileIdentity } from '../components/ProfileIdentity';
import { ProfileStats } from '../components/ProfileStats';
import { RouteRow } from '../components/RouteRow';

export function ProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <ScrollScreen scrollRef={scrollRef} gradient="emerald" edges={['top']} className="gap-3 pt-0">
      <View className="-mx-5">
        <TabHeader
          title="Profile"
          actions={
            <IconButton
              icon={Settings}
              label="Settings"
              onPress={() => router.navigate('/settings')}
            />
          }
        />
      </View>
      <ProfileIdentity user={user} />
      <SuspensionNotice activity="post or create meetups" />
      {user.role === 'moderator' && <ModerationGroup />}
      <LevelCard
        stars={user.stars}
        action={{ label: 'Star history', onPress: () => router.navigate('/stars') }}
      />
      <ProfileStats />
      <PreferenceGroup />
      {!user.isAnonymous && <CommunityGroup userId={user.id} />}
      <LibraryGroup />
      <ListGroup>
        <RouteRow
          icon={Settings}
          title="Account and help"
          subtitle="Blocked readers, your data, sign out"
          path="/settings"
        />
      </ListGroup>
    </ScrollScreen>
  );
}
