import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';

const LINKS = [
  { label: 'Rules', path: '/info/community-rules' },
  { label: 'Privacy', path: '/info/privacy' },
  { label: 'Help', path: '/info/help' },
  { label: 'About', path: '/info/about' },
];

export function WelcomeLinks(): ReactElement {
  return (
    <View className="items-center">
      <Text variant="footnote" color="muted" className="max-w-[270px] text-center">
        By continuing you confirm you are 13 or older and accept the community rules.
      </Text>
      <View className="flex-row flex-wrap justify-center py-1">
        {LINKS.map(({ label, path }) => (
          <Button
            key={path}
            role="link"
            label={label}
            variant="mutedText"
            size="small"
            onPress={() => router.navigate(path)}
          />
        ))}
      </View>
    </View>
  );
}
