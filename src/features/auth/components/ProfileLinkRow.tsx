import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';

import { ProfileLink } from './ProfileLink';

interface ProfileLinkRowProps {
  userId: string;
  handle: string;
  subtitle?: string;
  /** Rendered beside the link, since a screen reader cannot reach a button inside one. */
  trailing: ReactNode;
}

export function ProfileLinkRow({
  userId,
  handle,
  subtitle,
  trailing,
}: ProfileLinkRowProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <ProfileLink userId={userId} handle={handle} accessibilityHint={subtitle} className="flex-1">
        <ListRow
          leading={<Avatar userId={userId} handle={handle} />}
          title={handle}
          subtitle={subtitle}
        />
      </ProfileLink>
      {trailing}
    </View>
  );
}
