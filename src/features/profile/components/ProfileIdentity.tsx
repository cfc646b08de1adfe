import { isGeneratedHandle, type User } from '@inkgrove/domain';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { pointerEventStyles } from '@/components/pointerEventStyles';
import { Text } from '@/components/Text';

function describeAccount(user: User): { status: string; actionLabel: string; path: string } {
  if (user.isAnonymous) {
    return { status: 'Reading anonymously', actionLabel: 'Link account', path: '/link-account' };
  }
  const status = `Since ${format(user.createdAt, 'MMM yyyy')}`;
  return isGeneratedHandle(user.handle)
    ? { status, actionLabel: 'Choose a handle', path: '/handle' }
    : { status, actionLabel: 'Change handle', path: '/handle' };
}

export function ProfileIdentity({ user }: { user: User }): ReactElement {
  const { status, actionLabel, path } = describeAccount(user);

  return (
    // Overlaps the header's bottom edge, so it must let touches through.
    <View className="-mb-2 -mt-7 items-center" style={pointerEventStyles.boxNone}>
      <Avatar userId={user.id} handle={user.handle} size={96} shape="square" />
      <Text variant="heading" className="mt-1.5 max-w-full text-center">
        {user.handle}
      </Text>
      <View className="-mt-1.5 flex-row flex-wrap items-center justify-center py-1">
        <Text variant="caption" color="muted">{`${status} ·`}</Text>
        <Button
          label={actionLabel}
          variant="text"
          size="small"
          className="px-1"
          onPress={() => router.navigate(path)}
        />
      </View>
    </View>
  );
}
