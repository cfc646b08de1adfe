import { useRequireLinkedAccount } from '@/features/auth/hooks/useRequireLinkedAccount';

import { type NewEventParams, openNewEvent } from '../navigation';

const LINK_PURPOSE = 'host a meetup';

/** Returns a function that opens the event form, after an offer to link for an anonymous user. */
export function useOpenEventForm(): (params?: NewEventParams) => void {
  const requireLinkedAccount = useRequireLinkedAccount();
  return (params = {}) => requireLinkedAccount(LINK_PURPOSE, () => openNewEvent(params));
}
