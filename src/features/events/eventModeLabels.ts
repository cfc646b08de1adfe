import type { EventMode } from '@inkgrove/domain';

export const EVENT_MODE_LABELS: Record<EventMode, string> = {
  in_person: 'In person',
  online: 'Online',
};
