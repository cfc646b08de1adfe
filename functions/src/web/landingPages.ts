import {
  createAppLink,
  GENRE_LABELS,
  GENRES,
  getBookRoomId,
  getGenreRoomId,
  type LinkScreen,
} from '@inkgrove/domain';

import { findCatalogBook } from '../books/findCatalogBook';
import { escapeHtml } from '../lib/escapeHtml';
import type { WebSettings } from './parameters';
import { type Page, renderLink, renderLogo } from './renderPage';

// The rules give a signed-out person nothing, so these pages never read Firestore. They name only
// what ships inside the app: catalog books and genres. A link to a hidden or missing subject
// therefore looks like any other.

interface Subject {
  overline: string;
  title: string;
  description: string;
}

function describeBook(bookId: string): Subject {
  const book = findCatalogBook(bookId);
  return {
    overline: book === null ? 'Book' : book.author,
    title: book?.title ?? 'A book worth a look',
    description: 'Add it to your list, keep your page, and talk about it without spoilers.',
  };
}

function findRoomName(roomId: string): string | undefined {
  const genre = GENRES.find((candidate) => getGenreRoomId(candidate) === roomId);
  if (genre !== undefined) {
    return GENRE_LABELS[genre];
  }
  const bookRoomPrefix = getBookRoomId('');
  return roomId.startsWith(bookRoomPrefix)
    ? findCatalogBook(roomId.slice(bookRoomPrefix.length))?.title
    : undefined;
}

const SUBJECT_DESCRIBERS: Record<LinkScreen, (id: string) => Subject> = {
  book: describeBook,
  invitation: () => ({
    overline: 'Book club',
    title: 'You’re invited to a book club',
    description: 'Open it in Inkgrove to see the club and ask to join.',
  }),
  meetup: () => ({
    overline: 'Meetup',
    title: 'You’re invited to meet readers',
    description: 'Open it in Inkgrove to see when and where, and to take a seat.',
  }),
  reader: () => ({
    overline: 'Reading list',
    title: 'See what a friend is reading',
    description: 'Open their profile in Inkgrove, and follow along.',
  }),
  room: (roomId) => ({
    overline: 'Room',
    title: `Talk about ${findRoomName(roomId) ?? 'a book'}`,
    description: 'Join the conversation. Messages from further on than your page stay covered.',
  }),
};

function renderStoreButtons(settings: WebSettings): string {
  const { appStoreId, applicationId, androidFingerprints } = settings;
  const appStoreUrl = `https://apps.apple.com/app/id${appStoreId}`;
  const playStoreUrl = `https://play.google.com/store/apps/details?id=${applicationId}`;
  return [
    appStoreId === '' ? '' : renderLink(appStoreUrl, 'Get it on the App Store', 'button'),
    androidFingerprints.length === 0
      ? ''
      : renderLink(playStoreUrl, 'Get it on Google Play', 'button'),
  ].join('');
}

function createLandingPage(subject: Subject, appLink: string, settings: WebSettings): Page {
  const storeButtons = renderStoreButtons(settings);
  const storeHint = '<p>No app yet? It needs no account. Get it, then open this link again.</p>';
  return {
    title: subject.title,
    description: subject.description,
    bodyHtml: `
      <div class="hero">
        ${renderLogo(120)}
        <p class="overline">${escapeHtml(subject.overline)}</p>
        <h1>${escapeHtml(subject.title)}</h1>
        <p>${escapeHtml(subject.description)}</p>
      </div>
      <div class="actions">
        ${renderLink(appLink, 'Open in Inkgrove', 'button primary')}
        ${storeButtons === '' ? '' : storeHint + storeButtons}
      </div>`,
  };
}

export function createLinkPage(screen: LinkScreen, id: string, settings: WebSettings): Page {
  return {
    ...createLandingPage(SUBJECT_DESCRIBERS[screen](id), createAppLink(screen, id), settings),
    headHtml: '<meta name="robots" content="noindex">',
  };
}

export function createHomePage(settings: WebSettings): Page {
  const subject = {
    overline: 'For readers aged 13 and up',
    title: 'Talk books. Skip the spoilers.',
    description: 'Rooms for every book, a list that keeps your page, and readers to meet.',
  };
  return createLandingPage(subject, 'inkgrove://', settings);
}

export function createNotFoundPage(settings: WebSettings): Page {
  const subject = {
    overline: 'Not found',
    title: 'This link leads nowhere',
    description: 'It may have been cut short. Ask your friend to share it again.',
  };
  return createLandingPage(subject, 'inkgrove://', settings);
}
