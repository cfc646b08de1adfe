import type { ListVisibility } from '@inkgrove/domain';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';

import type { ListRowContentProps } from '@/components/ListRow';

export const LIST_VISIBILITY_OPTIONS: Record<ListVisibility, ListRowContentProps> = {
  public: {
    icon: Globe,
    title: 'Public',
    subtitle: 'Everyone on Inkgrove, except readers you block.',
  },
  followers: {
    icon: Users,
    title: 'Followers only',
    subtitle: 'Readers who follow you. To choose them, turn on “Approve new followers”.',
  },
  private: {
    icon: Lock,
    title: 'Private',
    subtitle: 'Only you. Your updates also leave your followers’ feeds.',
  },
};
