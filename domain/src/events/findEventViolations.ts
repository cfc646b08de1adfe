import { containsInvitationCode } from '../clubs/invitationCode';
import type { ErrorReason } from '../errors';
import { containsSlur } from '../moderation/slurs';
import type { Event } from './event';
import type { EventInput } from './eventInput';

interface EventViolation {
  field: keyof EventInput;
  reason: ErrorReason;
}

/**
 * Checks the rules that have a reason of their own, because they depend on more than the input's
 * shape. `storedEvent` is null for a new event. A started event can be edited if its start stays.
 */
export function findEventViolations(
  input: EventInput,
  storedEvent: Pick<Event, 'startsAt' | 'attendeeCount'> | null,
  now: number,
): EventViolation[] {
  const violations: EventViolation[] = [];
  if (containsSlur(input.title)) {
    violations.push({ field: 'title', reason: 'contains_slur' });
  }
  for (const field of ['title', 'description'] as const) {
    if (containsInvitationCode(input[field])) {
      violations.push({ field, reason: 'contains_invitation' });
    }
  }
  const place = input.mode === 'in_person' ? input.place : null;
  if (place !== null && containsSlur(`${place.name}\n${place.area}`)) {
    violations.push({ field: 'place', reason: 'contains_slur' });
  }
  if (input.startsAt <= now && input.startsAt !== storedEvent?.startsAt) {
    violations.push({ field: 'startsAt', reason: 'event_start_in_past' });
  }
  if (storedEvent !== null && input.capacity < storedEvent.attendeeCount) {
    violations.push({ field: 'capacity', reason: 'capacity_below_attendance' });
  }
  return violations;
}
