import type { ReactionType } from '@inkgrove/domain';
import Frown from 'lucide-react-native/icons/face-slightly-frowning';
import Laugh from 'lucide-react-native/icons/face-grinning';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

import type { IconComponent } from '@/components/IconComponent';
import { colors } from '@/theme/colors';

export const REACTION_APPEARANCES: Record<
  ReactionType,
  { label: string; icon: IconComponent; color: string }
> = {
  love: { label: 'Love', icon: Heart, color: colors.danger },
  like: { label: 'Like', icon: ThumbsUp, color: colors.primaryText },
  laugh: { label: 'Funny', icon: Laugh, color: colors.star },
  insight: { label: 'Insightful', icon: Lightbulb, color: colors.star },
  sad: { label: 'Sad', icon: Frown, color: colors.info },
};
