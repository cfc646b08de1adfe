import type { EventMode } from '@inkgrove/domain';

export const EVENT_MODE_LABELS: Record<EventMode, string> = {
  in_person: 'In person',
  online: 'Online',
};

export const DIRECTIONS_LABELS: Record<EventMode, string> = {
  in_person: 'How to find us',
  online: 'How to join',
};
