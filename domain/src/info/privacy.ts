import { CODE_LIFETIME_MINUTES } from '../accounts';
import { DELETED_READER_HANDLE, DELETION_RECORD_RETENTION_DAYS } from '../deletion';
import { MODERATION_RETENTION_DAYS, SUSPENSION_DAYS } from '../moderation';
import type { InfoPageContent, InfoSection } from './infoPage';

const DELETION_SECTIONS: InfoSection[] = [
  {
    topic: 'deletion',
    title: 'Deleting your data',
    paragraphs: [
      'In the app, open Profile, Settings, Delete my data. Your profile and that phone’s copy go at once, and the rest within 30 days.',
      'Without the app, write to us from the e-mail address you linked, and we delete your account for you. An anonymous account can only be deleted in the app, as nothing else shows that it is yours.',
    ],
  },
  {
    topic: 'time',
    title: 'What stays after a deletion',
    paragraphs: [
      `Books you added, the titles, times and places of your meetups, and your messages stay with no link to you. Messages show as “${DELETED_READER_HANDLE}”, unless you choose to erase them too.`,
      `Reports by or about you stay for up to ${MODERATION_RETENTION_DAYS} days, and your account’s id for ${DELETION_RECORD_RETENTION_DAYS} days as proof of the deletion.`,
      `If you are suspended, a scrambled form (a keyed hash) of your e-mail address and of your phone’s random id stays until the suspension ends, ${SUSPENSION_DAYS} days at most. A new account with that address or on that phone serves the rest of it.`,
    ],
  },
];

export const PRIVACY_PAGE: InfoPageContent = {
  title: 'Privacy',
  introduction:
    'Inkgrove has no ads and no trackers. This is what it stores, on Google’s Firebase, and for how long.',
  sections: [
    {
      topic: 'account',
      title: 'Your account',
      paragraphs: [
        'Your handle, stars, settings, follows, blocks, rooms, meetups and notifications stay until you delete your data. Signing out deletes them only for an anonymous account, and only while you’re online.',
        'If you link an e-mail address, it is used only for sign-in codes and to tell you when a meetup you joined moves or is cancelled, sent through our mail provider. No reader or moderator sees it. Linking also gives you a profile, with your handle, level, stars and counts, that every reader can see.',
        'The app makes up a random id for your phone, which stays until you remove the app. We keep a scrambled form of it with your account and your reports, only to count reports fairly and to uphold suspensions. We also keep your time zone, so that your daily stars follow your own day.',
      ],
    },
    {
      topic: 'books',
      title: 'Your list',
      paragraphs: [
        'Your books, progress, ratings and reviews stay until you delete your data, even for a book you removed, unless you erase it. Your list visibility decides who sees them, on your profile and in your followers’ feeds. Only you see your journal of reading days, notes and quotes, your tags, formats, Up next, which books you own or paused, and where you told a room you are in an unlisted book. Your own photo of a cover is seen only by you. Nobody else sees a book you mark private, or your list while you are anonymous or suspended.',
        'With a public list, your ratings count toward each book’s rating, your reviews appear on its page, and you can be suggested to readers of the same books. Your likes and content warnings are shown only as totals.',
        'You can approve new followers, and remove one. A follow request is seen only by you and that reader.',
      ],
    },
    {
      topic: 'messages',
      title: 'Messages and books you add',
      paragraphs: [
        'Every reader can see these, unless they are in a chat for members only. A message about a book shows the position you choose for it: by default your progress, rounded up to a quarter if your list or that book is private.',
        'Opening a room or meetup for a book that only your list holds shares its title and author. No other reader sees that it came from you.',
        'We store how far you have read in each of your rooms, so that your devices agree, and the times of your last 60 messages, for the sending limit. No other reader sees these.',
      ],
    },
    {
      topic: 'privacy',
      title: 'Clubs',
      paragraphs: [
        'A club’s chat, members, polls and meetups are seen only by its members. Someone with an invitation sees its name, owner and number of members, and the owner sees who asks to join.',
        'Members see where you are in the club’s book, unless you switch that off, your votes, and the ratings you choose to share. Moderators can’t browse a club: they see what a member reports, and the messages just around it.',
        'When you leave, your messages stay in the club. If you own it and delete your data, its longest-standing member takes over.',
      ],
    },
    {
      topic: 'meetups',
      title: 'Meetups',
      paragraphs: [
        'The host sees your handle when you join. Every reader can see a meetup you host, unless it is a club’s.',
      ],
    },
    {
      topic: 'location',
      title: 'Location',
      paragraphs: [
        'It is off until you turn it on. Your phone rounds it to about 1 km before sending it, and no other reader or moderator can see it. Turning it off erases it.',
        'Map images and place search are on your phone. The map view itself is Apple’s or Google’s.',
      ],
    },
    {
      topic: 'reports',
      title: 'Reports and moderation',
      paragraphs: [
        `A report holds who sent it, their note, and a copy of the content with its author. One made from a message includes that message. So that one person counts once, it also holds a scrambled form of the sender’s e-mail address or, without one, their network address. Reports, hidden content and moderators’ decisions are kept for up to ${MODERATION_RETENTION_DAYS} days after the last report or decision, even if you delete your data.`,
      ],
    },
    {
      topic: 'time',
      title: 'Short-lived records',
      paragraphs: [
        `A sign-in code works for ${CODE_LIFETIME_MINUTES} minutes. To limit abuse, a scrambled form of your e-mail and network address is kept for up to 24 hours.`,
        'Clearing an expired record can take one more day.',
      ],
    },
    ...DELETION_SECTIONS,
  ],
};

/** The part of the privacy page that the stores require as a page of its own. */
export const DELETION_PAGE: InfoPageContent = {
  title: 'Delete your account',
  introduction:
    'You can delete your Inkgrove account at any time. That removes your profile, e-mail address, list, journal, reviews, follows and meetup seats.',
  sections: DELETION_SECTIONS,
};
