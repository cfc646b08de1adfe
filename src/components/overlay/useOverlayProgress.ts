import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '@/lib/useRequiredContext';

export const OverlayProgressContext = createContext<SharedValue<number> | null>(null);

/** Returns the enclosing overlay's transition: 0 when closed, 1 when open. */
export function useOverlayProgress(): SharedValue<number> {
  return useRequiredContext(OverlayProgressContext, 'OverlayProgressContext');
}
