import {
  type AttendeeDetails,
  type CalendarEntry,
  createCalendarEntry,
  createWebLink,
  type Event,
  formatCalendarFile,
} from '@inkgrove/domain';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Linking } from 'react-native';

import { chooseAction } from '@/components/dialogs';
import { runSystemAction } from '@/components/runSystemAction';
import { showToast } from '@/components/toasts';
import { useServices } from '@/services/useServices';

import { formatShareText } from '../formatShareText';

interface EventSharing {
  shareEvent: () => void;
  addToCalendar: (details: AttendeeDetails) => void;
}

function showCalendarDeniedToast(): void {
  showToast({
    tone: 'error',
    message: 'Inkgrove isn’t allowed to open your calendar',
    action: {
      label: 'Settings',
      onPress: () => runSystemAction(Linking.openSettings(), 'Settings couldn’t be opened.'),
    },
  });
}

export function useEventSharing(event: Event): EventSharing {
  const { files, calendar, config } = useServices();
  const appUrl = createWebLink(config.webUrl, 'meetup', event.id);

  async function addCalendarEntry(entry: CalendarEntry): Promise<void> {
    const destination = await chooseAction({
      title: 'Add to your calendar',
      message: 'Your calendar won’t follow later changes, but we’ll tell you about them.',
      icon: CalendarPlus,
      actions: [
        { value: 'editor', label: 'Open calendar' },
        { value: 'file', label: 'Share calendar file', variant: 'secondary' },
      ],
    });
    if (destination === 'file') {
      const text = formatCalendarFile(entry, Date.now());
      await files.shareFile({ name: 'meetup.ics', mimeType: 'text/calendar', text });
    } else if (destination === 'editor' && (await calendar.openEventEditor(entry)) === 'denied') {
      showCalendarDeniedToast();
    }
  }

  return {
    shareEvent: () =>
      runSystemAction(
        files.shareText(formatShareText(event, appUrl)),
        'This meetup couldn’t be shared.',
      ),
    addToCalendar: (details) =>
      runSystemAction(
        addCalendarEntry(createCalendarEntry(event, details, appUrl)),
        'This meetup couldn’t be added to your calendar.',
      ),
  };
}
