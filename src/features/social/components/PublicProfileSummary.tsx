import type { PublicProfile } from '@inkgrove/domain';
import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { StatTile } from '@/components/StatTile';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatNumbers';

import { useShareList } from '../hooks/useShareList';
import { FollowButton } from './FollowButton';

interface PublicProfileSummaryProps {
  profile: PublicProfile;
  isOwnProfile: boolean;
  isBlocked: boolean;
}

export function PublicProfileSummary({
  profile,
  isOwnProfile,
  isBlocked,
}: PublicProfileSummaryProps): ReactElement {
  const shareList = useShareList();

  return (
    <>
      <View className="items-center gap-1.5">
        <Avatar userId={profile.id} handle={profile.handle} size={96} shape="square" />
        <Text role="heading" variant="heading" className="max-w-full text-center">
          {profile.handle}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Badge label={`Level ${profile.level}`} tone="neutral" />
          <Badge label={formatCount(profile.stars, 'star')} tone="warning" icon={Star} />
        </View>
      </View>
      <View className="flex-row gap-2.5">
        <StatTile label="Read" value={profile.readCount} />
        <StatTile
          label={profile.followerCount === 1 ? 'Follower' : 'Followers'}
          value={profile.followerCount}
          onPress={isOwnProfile ? () => router.navigate('/followers') : undefined}
        />
        <StatTile
          label="Following"
          value={profile.followingCount}
          onPress={isOwnProfile ? () => router.navigate('/following') : undefined}
        />
      </View>
      {isOwnProfile && (
        <Button
          label="Share my list"
          icon={Share2}
          variant="secondary"
          size="medium"
          onPress={shareList}
        />
      )}
      {!isOwnProfile && !isBlocked && <FollowButton profile={profile} size="medium" />}
    </>
  );
}
