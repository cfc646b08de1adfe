import {
  CODE_LIFETIME_MINUTES,
  DELETED_READER_HANDLE,
  DELETION_RECORD_RETENTION_DAYS,
  MODERATION_RETENTION_DAYS,
} from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { InfoPage, type InfoSection } from '../components/InfoPage';

const SECTIONS: InfoSection[] = [
  {
    icon: User,
    title: 'Your account',
    paragraphs: [
      'Your handle, stars, settings, follows, blocks, rooms, meetups and notifications stay until you delete your data. Signing out deletes them only for an anonymous account, and only while you’re online.',
      'If you link an e-mail address, it is used only for sign-in codes, sent through our mail provider. No reader or moderator sees it. Linking also gives you a profile, with your handle, level, stars and counts, that every reader can see.',
    ],
  },
  {
    icon: BookOpen,
    title: 'Your list',
    paragraphs: [
      'Your books, progress, ratings and reviews stay until you delete your data, even for a book you removed. Your list visibility decides who sees them, on your profile and in your followers’ feeds. An anonymous reader’s list is seen by nobody else.',
    ],
  },
  {
    icon: MessagesSquare,
    title: 'Messages and books you add',
    paragraphs: [
      `Every reader can see these. After you delete your data, they stay with no link to you, and messages show as “${DELETED_READER_HANDLE}”. You can have your messages erased instead.`,
    ],
  },
  {
    icon: Calendar,
    title: 'Meetups',
    paragraphs: [
      'The host sees your handle when you join. Every reader can see a meetup you host. After you delete your data, its title, time and place stay with no link to you.',
    ],
  },
  {
    icon: MapPin,
    title: 'Location',
    paragraphs: [
      'It is off until you turn it on. Your phone rounds it to about 1 km before sending it, and no other reader or moderator can see it. Turning it off erases it.',
      'Map images and place search are on your phone. The map view itself is Apple’s or Google’s.',
    ],
  },
  {
    icon: Flag,
    title: 'Reports and moderation',
    paragraphs: [
      `A report holds who sent it, their note, and a copy of the content with its author. Reports, hidden content and moderators’ decisions are kept for up to ${MODERATION_RETENTION_DAYS} days after the last report or decision, even if you delete your data.`,
    ],
  },
  {
    icon: Clock,
    title: 'Short-lived records',
    paragraphs: [
      `A sign-in code works for ${CODE_LIFETIME_MINUTES} minutes. To limit abuse, a scrambled form of your e-mail and network address is kept for up to 24 hours.`,
      `After a deletion, your account’s id is kept for ${DELETION_RECORD_RETENTION_DAYS} days as proof. Clearing an expired record can take one more day.`,
    ],
  },
  {
    icon: ShieldCheck,
    title: 'Deleting your data',
    paragraphs: [
      'Open Profile, Settings, Delete my data. Your profile and this phone’s copy go at once, and the rest within 30 days.',
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <InfoPage
      title="Privacy"
      introduction="Inkgrove has no ads and no trackers. This is what it stores, on Google’s Firebase, and for how long."
      sections={SECTIONS}
    />
  );
}
