import type { Genre } from '@inkgrove/domain';

import type { ReaderName } from './readers';

export interface ListContents {
  /** Percent read, by title. */
  reading: Record<string, number>;
  want: string[];
  /** The latest finished books, newest first. */
  reviewed: { title: string; rating: number; review: string; hasSpoilers?: boolean }[];
  /** Earlier finished books are the catalog's best known in these genres. */
  history: { genres: Genre[]; bookCount: number };
}

export const LIST_CONTENTS: Record<ReaderName, ListContents> = {
  ana: {
    reading: { Frankenstein: 48, Dune: 22, 'The Night Circus': 71 },
    want: ['Piranesi', 'Circe', 'Kindred', 'The Secret History', 'Persepolis'],
    reviewed: [
      {
        title: 'Jane Eyre',
        rating: 5,
        review:
          'I expected homework and got a heroine who argues with everyone, the reader included.',
      },
    ],
    history: { genres: ['young-adult', 'classics', 'fantasy'], bookCount: 11 },
  },
  mira: {
    reading: { Frankenstein: 92, Middlemarch: 35 },
    want: ['James', 'Hamnet', 'The Vegetarian'],
    reviewed: [
      {
        title: 'The Remains of the Day',
        rating: 5,
        review:
          'A whole life told by a man who is trying not to tell it. Read the last chapter somewhere private.',
      },
      {
        title: 'Pride and Prejudice',
        rating: 5,
        review: 'Fourth time through. Charlotte Lucas gets more sensible every year.',
      },
      {
        title: 'Piranesi',
        rating: 4,
        review: 'Slow for sixty pages, and then I missed my stop.',
      },
    ],
    history: { genres: ['classics', 'literary-fiction', 'historical-fiction'], bookCount: 68 },
  },
  noor: {
    reading: { 'Pride and Prejudice': 58 },
    want: ['Braiding Sweetgrass', 'Homegoing'],
    reviewed: [
      {
        title: 'The Murder of Roger Ackroyd',
        rating: 5,
        review: 'Dr Sheppard never lies. He just leaves out ten minutes.',
        hasSpoilers: true,
      },
    ],
    history: { genres: ['mystery', 'biography', 'thriller', 'poetry'], bookCount: 26 },
  },
  theo: {
    reading: { Frankenstein: 55, 'The Name of the Wind': 40 },
    want: ['Mexican Gothic', 'Babel'],
    reviewed: [
      {
        title: 'Piranesi',
        rating: 5,
        review: 'Go in knowing nothing. I have missed the House every day since.',
      },
    ],
    history: { genres: ['fantasy', 'horror'], bookCount: 27 },
  },
  deniz: {
    reading: { 'My Name Is Red': 64, 'Pride and Prejudice': 31 },
    want: ['The Master and Margarita'],
    reviewed: [
      {
        title: 'Kürk Mantolu Madonna',
        rating: 5,
        review: 'It made me wonder about every quiet person I have ever shared an office with.',
      },
      {
        title: 'Piranesi',
        rating: 4.5,
        review: 'I have never wanted to protect a narrator more.',
      },
    ],
    history: { genres: ['literary-fiction'], bookCount: 14 },
  },
  kenji: {
    reading: { Dune: 81 },
    want: ['Solaris', 'Neuromancer', 'The Way of Kings', 'War and Peace'],
    reviewed: [
      {
        title: 'Project Hail Mary',
        rating: 4,
        review: 'The science is fun, but I stayed for the friendship.',
      },
    ],
    history: { genres: ['science-fiction', 'graphic-novels', 'science'], bookCount: 24 },
  },
  priya: {
    reading: { 'Project Hail Mary': 45, 'Six of Crows': 18 },
    want: ['Book Lovers', 'The God of Small Things'],
    reviewed: [
      { title: 'Persuasion', rating: 4, review: 'Slow for a hundred pages, and then that letter.' },
    ],
    history: { genres: ['romance', 'young-adult'], bookCount: 12 },
  },
  ines: {
    reading: { Frankenstein: 24, Piranesi: 60 },
    want: ['Rebecca', 'Devotions'],
    reviewed: [
      {
        title: 'The Shadow of the Wind',
        rating: 4,
        review: 'Melodramatic in the best way. I want a Cemetery of Forgotten Books.',
      },
    ],
    history: { genres: ['historical-fiction'], bookCount: 8 },
  },
  kwame: {
    reading: { Dune: 37 },
    want: ['The Left Hand of Darkness', 'Americanah'],
    reviewed: [
      {
        title: 'Things Fall Apart',
        rating: 5,
        review: 'Short, plain and devastating. The final paragraph reframes everything.',
      },
      {
        title: 'Piranesi',
        rating: 3.5,
        review: 'Once he finds his own name in the journals, the House stops being a mystery.',
        hasSpoilers: true,
      },
    ],
    history: { genres: ['history', 'biography'], bookCount: 3 },
  },
  juno: {
    reading: { Piranesi: 15, 'The Hunger Games': 66 },
    want: ['Heartstopper: Volume One'],
    reviewed: [],
    history: { genres: ['young-adult'], bookCount: 4 },
  },
  sam: {
    reading: { Frankenstein: 9 },
    want: ['Dracula'],
    reviewed: [],
    history: { genres: [], bookCount: 0 },
  },
  robin: {
    reading: { Dune: 6 },
    want: ['A Wizard of Earthsea'],
    reviewed: [],
    history: { genres: [], bookCount: 0 },
  },
};
