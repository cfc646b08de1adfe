import type { LucideIcon } from 'lucide-react-native';

/** An icon imported by path, such as `lucide-react-native/icons/map-pin`. */
export type IconComponent = LucideIcon;
