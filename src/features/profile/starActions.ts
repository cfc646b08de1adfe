import { MAX_MESSAGE_STARS_PER_DAY, type StarAction } from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import BookPlus from 'lucide-react-native/icons/book-plus';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';

import type { IconComponent } from '@/components/IconComponent';

interface StarActionDescription {
  icon: IconComponent;
  /** Names an award in the history and in its toast. */
  label: string;
  /** How to earn the award, and its condition. */
  instruction: string;
  condition: string;
}

export const STAR_ACTION_DESCRIPTIONS: Record<StarAction, StarActionDescription> = {
  add_book: {
    icon: BookPlus,
    label: 'Added a book',
    instruction: 'Add a book',
    condition: 'Once per book; imports don’t count',
  },
  finish_book: {
    icon: BookCheck,
    label: 'Finished a book',
    instruction: 'Finish a book',
    condition: 'Once per book',
  },
  send_message: {
    icon: MessageCircle,
    label: 'Sent a message',
    instruction: 'Send a message',
    condition: `Up to ${MAX_MESSAGE_STARS_PER_DAY} a day`,
  },
  join_room: {
    icon: MessagesSquare,
    label: 'Joined a room',
    instruction: 'Join a room',
    condition: 'Once per room',
  },
  attend_event: {
    icon: MapPin,
    label: 'Went to a meetup',
    instruction: 'Go to a meetup',
    condition: 'When the host checks you in',
  },
  host_event: {
    icon: CalendarCheck,
    label: 'Hosted a meetup',
    instruction: 'Host a meetup',
    condition: 'When it ends with at least 2 readers',
  },
};
