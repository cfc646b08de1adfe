import { isSuspended } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session/useSession';
import { useNow } from '@/lib/useNow';

/** Returns when the current user's suspension ends, or null when none is active. */
export function useSuspensionEnd(): number | null {
  const suspendedUntil = useStore(useSession().userStore, (user) => user.suspendedUntil);
  return isSuspended({ suspendedUntil }, useNow()) ? suspendedUntil : null;
}
