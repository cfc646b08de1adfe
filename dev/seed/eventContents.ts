import type { Genre, MeetingPlace } from '@inkgrove/domain';

import type { ReaderName } from './readers';

export interface EventContent {
  slug: string;
  title: string;
  description: string;
  directions?: string;
  host: ReaderName;
  bookTitle?: string;
  genre?: Genre;
  /** Null for an online event. */
  place: MeetingPlace | null;
  /** Days from now; negative for an ended event. */
  dayOffset: number;
  startHour: number;
  endHour: number;
  capacity: number;
  /** Readers past `capacity` are on the waitlist. */
  participants: ReaderName[];
}

export const SEED_TIME_ZONE = 'Europe/Istanbul';

function createPlace(
  name: string,
  type: MeetingPlace['type'],
  district: string,
  lat: number,
  lng: number,
): MeetingPlace {
  return { name, type, lat, lng, area: `${district}, Istanbul`, timeZone: SEED_TIME_ZONE };
}

const STATE_LIBRARY = createPlace(
  'Beyazıt Devlet Kütüphanesi',
  'library',
  'Fatih',
  41.0107,
  28.966,
);

export const EVENT_CONTENTS: EventContent[] = [
  {
    slug: 'frankenstein',
    title: 'Monsters and makers',
    description: 'We talk through volumes one and two. Come even if you are behind.',
    directions: 'First floor, the long table by the window. Look for the green bookmark.',
    host: 'mira',
    bookTitle: 'Frankenstein',
    place: STATE_LIBRARY,
    dayOffset: 3,
    startHour: 15,
    endHour: 17,
    capacity: 12,
    participants: ['ana', 'theo', 'deniz', 'sam', 'priya', 'ines', 'kwame', 'juno'],
  },
  {
    slug: 'dune',
    title: 'Dune, first half only',
    description:
      'We stop where Paul and Jessica reach the deep desert, so no spoilers past that. Cameras optional.',
    host: 'kenji',
    bookTitle: 'Dune',
    place: null,
    dayOffset: 4,
    startHour: 20,
    endHour: 21,
    capacity: 6,
    participants: ['theo', 'kwame', 'robin', 'mira', 'noor', 'deniz', 'priya'],
  },
  {
    slug: 'silent-hour',
    title: 'Silent reading hour',
    description:
      'Bring whatever you are reading. Nobody talks for an hour, then anyone who likes stays for tea.',
    host: 'deniz',
    place: createPlace('Atatürk Kitaplığı', 'library', 'Taksim', 41.0393, 28.9896),
    dayOffset: 10,
    startHour: 11,
    endHour: 12,
    capacity: 30,
    participants: ['ines', 'juno', 'sam', 'noor', 'mira'],
  },
  {
    slug: 'poetry',
    title: 'One poem each',
    description:
      'Read one poem aloud, in any language, and say why you chose it. Listeners are welcome too.',
    host: 'mira',
    genre: 'poetry',
    place: createPlace('SALT Galata', 'museum', 'Karaköy', 41.0238, 28.9735),
    dayOffset: 13,
    startHour: 17,
    endHour: 19,
    capacity: 10,
    participants: ['kwame', 'priya', 'ines'],
  },
  {
    slug: 'book-swap',
    title: 'Fantasy book swap',
    description:
      'Bring up to three books you loved and leave with three you have never heard of. We meet at the main gate.',
    host: 'theo',
    genre: 'fantasy',
    place: createPlace('Gülhane Parkı', 'park', 'Sultanahmet', 41.0135, 28.981),
    dayOffset: 18,
    startHour: 13,
    endHour: 15,
    capacity: 25,
    participants: ['kenji', 'robin', 'juno', 'ana'],
  },
  {
    slug: 'austen',
    title: 'Is Mr Darcy worth it?',
    description:
      'A friendly debate about the whole novel, ending included. Pick a side when you arrive.',
    host: 'priya',
    bookTitle: 'Pride and Prejudice',
    place: null,
    dayOffset: 24,
    startHour: 19,
    endHour: 20,
    capacity: 20,
    participants: ['mira', 'ines'],
  },
  {
    slug: 'jane-eyre',
    title: 'An evening at Thornfield',
    description: 'The whole of Jane Eyre, attic and all.',
    host: 'mira',
    bookTitle: 'Jane Eyre',
    place: STATE_LIBRARY,
    dayOffset: -25,
    startHour: 17,
    endHour: 19,
    capacity: 12,
    participants: ['ana', 'deniz', 'priya', 'ines', 'theo'],
  },
];
