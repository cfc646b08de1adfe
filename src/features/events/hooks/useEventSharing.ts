import { createCalendarFile, type Event } from '@inkgrove/domain';

import { runSystemAction } from '@/components/runSystemAction';
import { createDeepLink } from '@/lib/detailPaths';
import { useServices } from '@/services/useServices';

import { formatShareText } from '../formatShareText';

interface EventSharing {
  shareEvent: () => void;
  addToCalendar: (onlineUrl: string | null) => void;
}

export function useEventSharing(event: Event): EventSharing {
  const { files } = useServices();
  const appUrl = createDeepLink('meetup', event.id);

  return {
    shareEvent: () =>
      runSystemAction(
        files.shareText(formatShareText(event, appUrl)),
        'This meetup couldn’t be shared.',
      ),
    addToCalendar: (onlineUrl) => {
      const text = createCalendarFile(event, { appUrl, onlineUrl, now: Date.now() });
      runSystemAction(
        files.shareFile({ name: 'meetup.ics', mimeType: 'text/calendar', text }),
        'The calendar file couldn’t be shared.',
      );
    },
  };
}
