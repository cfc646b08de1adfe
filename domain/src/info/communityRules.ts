import { AUTO_HIDE_REPORT_COUNT, SUSPENSION_DAYS } from '../moderation';
import type { InfoPageContent, InfoSection } from './infoPage';

const CHILD_SAFETY_SECTIONS: InfoSection[] = [
  {
    topic: 'safety',
    title: 'No child sexual abuse or exploitation',
    paragraphs: [
      'Inkgrove forbids anything that sexually abuses, exploits or endangers someone under 18. That includes sexual images or text about them, grooming, sextortion, trafficking, and links to any of it.',
      'We remove such content when we learn of it, act against the account, and report it to the authorities as the law requires.',
    ],
  },
  {
    topic: 'reports',
    title: 'If a young reader is at risk',
    paragraphs: [
      'If someone is in danger now, call your local emergency number first.',
      'Report the message, reader or meetup in the app as Unsafe, or write to us at the address below. You don’t need an account to write.',
    ],
  },
];

export const COMMUNITY_RULES_PAGE: InfoPageContent = {
  title: 'Community rules',
  introduction:
    'Inkgrove is for readers aged 13 and up. Teenagers are in every room, so write with them in mind.',
  sections: [
    {
      topic: 'kindness',
      title: 'Be kind',
      paragraphs: [
        'Argue with the book, not the reader. No bullying, threats, slurs or hate, and no pretending to be someone else.',
      ],
    },
    {
      topic: 'safety',
      title: 'Keep it safe',
      paragraphs: [
        'No sexual content, and never any sexual or romantic approach to someone under 18. Nothing that encourages violence or self-harm.',
      ],
    },
    {
      topic: 'privacy',
      title: 'Keep private things private',
      paragraphs: [
        'Don’t share or ask for a phone number, address, school or photo. Don’t ask anyone to move to another app.',
        'Invite only people you know to a club, and never post an invitation in public. These rules apply inside clubs too.',
      ],
    },
    {
      topic: 'location',
      title: 'Meet in public',
      paragraphs: [
        'Meetups take place at public venues, never at a home. If you are under 18, ask a parent or guardian first and bring someone you trust.',
      ],
    },
    {
      topic: 'books',
      title: 'Stay with the books',
      paragraphs: [
        'No ads, scams or pirated books. Choose an earlier “Safe from” only when your message is safe from there.',
      ],
    },
    ...CHILD_SAFETY_SECTIONS,
    {
      topic: 'reports',
      title: 'When a rule is broken',
      paragraphs: [
        `Report it. The reader isn’t told who did. A message is hidden after ${AUTO_HIDE_REPORT_COUNT} reports from different phones, until a moderator has seen it. You are told when something of yours is hidden.`,
        `Moderators can hide content, reset a handle, close a club, and suspend an account for ${SUSPENSION_DAYS} days. Signing out or deleting the account doesn’t end a suspension. To appeal, write to us with your handle.`,
      ],
    },
  ],
};

/** The part of the community rules that the stores require as a page of its own. */
export const CHILD_SAFETY_PAGE: InfoPageContent = {
  title: 'Child safety standards',
  introduction: COMMUNITY_RULES_PAGE.introduction,
  sections: CHILD_SAFETY_SECTIONS,
};
