import { router } from 'expo-router';

import { useSession } from '@/lib/session/useSession';

import { getEventFilterStore } from '../stores/eventFilterStore';

/** Returns a function that opens the Meetups tab on Mine. */
export function useOpenOwnEvents(): () => void {
  const session = useSession();
  return () => {
    getEventFilterStore(session).getState().setFilter('going');
    router.navigate('/meetups');
  };
}
