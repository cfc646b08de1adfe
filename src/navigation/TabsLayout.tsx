import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/TabBar';
import { colors } from '@/theme/colors';

const TABS = [
  { key: 'index', label: 'Rooms', icon: MessagesSquare },
  { key: 'list', label: 'My List', icon: BookOpen },
  { key: 'meetups', label: 'Meetups', icon: MapPin },
  { key: 'readers', label: 'Readers', icon: Users },
  { key: 'profile', label: 'Profile', icon: User },
];

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={SCREEN_OPTIONS}
      tabBar={({ state, navigation }) => (
        <TabBar
          items={TABS}
          activeKey={state.routeNames[state.index] ?? 'index'}
          onSelect={(name) => {
            const target = state.routes.find((route) => route.name === name)?.key;
            navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
            navigation.navigate(name);
          }}
        />
      )}
    />
  );
}
