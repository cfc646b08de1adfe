import { AUTO_HIDE_REPORT_COUNT, SUSPENSION_DAYS } from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { InfoPage, type InfoSection } from '../components/InfoPage';

const SECTIONS: InfoSection[] = [
  {
    icon: Heart,
    title: 'Be kind',
    paragraphs: [
      'Argue with the book, not the reader. No bullying, threats, slurs or hate, and no pretending to be someone else.',
    ],
  },
  {
    icon: ShieldCheck,
    title: 'Keep it safe',
    paragraphs: [
      'No sexual content, and never any sexual or romantic approach to someone under 18. Nothing that encourages violence or self-harm.',
      'If someone is in danger, call your local emergency number first, then report it as Unsafe.',
    ],
  },
  {
    icon: Lock,
    title: 'Keep private things private',
    paragraphs: [
      'Don’t share or ask for a phone number, address, school or photo. Don’t ask anyone to move to another app.',
    ],
  },
  {
    icon: MapPin,
    title: 'Meet in public',
    paragraphs: [
      'Meetups take place at public venues, never at a home. If you are under 18, ask a parent or guardian first and bring someone you trust.',
    ],
  },
  {
    icon: BookOpen,
    title: 'Stay with the books',
    paragraphs: [
      'No ads, scams or pirated books. Mark a message “No spoilers” only when it has none.',
    ],
  },
  {
    icon: Flag,
    title: 'When a rule is broken',
    paragraphs: [
      `Report it. The reader isn’t told who did. A message is hidden after ${AUTO_HIDE_REPORT_COUNT} reports until a moderator has seen it.`,
      `Moderators can hide content, reset a handle, and suspend an account for ${SUSPENSION_DAYS} days. To appeal, write to us with your handle.`,
    ],
  },
];

export function CommunityRulesScreen(): ReactElement {
  return (
    <InfoPage
      title="Community rules"
      introduction="Inkgrove is for readers aged 13 and up. Teenagers are in every room, so write with them in mind."
      sections={SECTIONS}
    />
  );
}
