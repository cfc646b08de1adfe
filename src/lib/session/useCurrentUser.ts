import type { User } from '@inkgrove/domain';
import { useStore } from 'zustand';

import { useSession } from './useSession';

/** Re-renders on every star award; for one field, select from `useSession().userStore`. */
export function useCurrentUser(): User {
  return useStore(useSession().userStore);
}
