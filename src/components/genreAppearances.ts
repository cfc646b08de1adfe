import type { Genre } from '@inkgrove/domain';
import Atom from 'lucide-react-native/icons/atom';
import Castle from 'lucide-react-native/icons/castle';
import Feather from 'lucide-react-native/icons/feather';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Ghost from 'lucide-react-native/icons/ghost';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Rocket from 'lucide-react-native/icons/rocket';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import Zap from 'lucide-react-native/icons/zap';

import { coverPalettes, type CoverPalette } from '@/theme/coverPalettes';

import type { IconComponent } from './IconComponent';

export const GENRE_APPEARANCES: Record<Genre, { icon: IconComponent; palette: CoverPalette }> = {
  fantasy: { icon: WandSparkles, palette: coverPalettes.purple },
  romance: { icon: Heart, palette: coverPalettes.rose },
  'science-fiction': { icon: Rocket, palette: coverPalettes.blue },
  mystery: { icon: FingerprintPattern, palette: coverPalettes.cyan },
  'young-adult': { icon: Sparkles, palette: coverPalettes.pink },
  thriller: { icon: Zap, palette: coverPalettes.orange },
  classics: { icon: ScrollText, palette: coverPalettes.gold },
  'literary-fiction': { icon: PenTool, palette: coverPalettes.emerald },
  'historical-fiction': { icon: Castle, palette: coverPalettes.copper },
  horror: { icon: Ghost, palette: coverPalettes.crimson },
  'graphic-novels': { icon: MessageCircleMore, palette: coverPalettes.magenta },
  poetry: { icon: Feather, palette: coverPalettes.indigo },
  biography: { icon: UserRoundPen, palette: coverPalettes.coral },
  history: { icon: Landmark, palette: coverPalettes.slate },
  science: { icon: Atom, palette: coverPalettes.teal },
  'self-help': { icon: Sprout, palette: coverPalettes.lime },
};
