import { type EventPhase, STAR_POINTS } from '@inkgrove/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { ERROR_MESSAGES } from '@/lib/errorMessages';
import { useCurrentUser } from '@/lib/session/useCurrentUser';

import type { Participation } from '../hooks/useParticipation';

interface EventStatusNoticeProps {
  phase: EventPhase;
  participation: Participation;
}

export function EventStatusNotice({
  phase,
  participation,
}: EventStatusNoticeProps): ReactElement | null {
  const { handle } = useCurrentUser();
  const stars = `${STAR_POINTS.attend_event} stars`;

  if (phase === 'cancelled') {
    return <Notice tone="danger" icon={CalendarX} message={ERROR_MESSAGES.event_cancelled} />;
  }
  if (phase === 'ended') {
    const checkInText = participation.isCheckedIn ? ` You earned ${stars} for coming.` : '';
    return <Notice message={`${ERROR_MESSAGES.event_ended}${checkInText}`} />;
  }
  if (participation.isCheckedIn) {
    return (
      <Notice
        tone="success"
        title="You’re checked in"
        message={`You earned ${stars} for coming.`}
      />
    );
  }
  if (participation.role === 'attendee') {
    return (
      <Notice
        tone="success"
        title="You’re going"
        message={`The host checks you in as ${handle}, which earns you ${stars}.`}
      />
    );
  }
  if (participation.role === 'waitlisted') {
    return (
      <Notice
        tone="warning"
        icon={Hourglass}
        title="You’re on the waitlist"
        message="Seats that open up go to the waitlist in order. We’ll tell you when one is yours."
      />
    );
  }
  return null;
}
