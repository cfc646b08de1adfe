import { z } from 'zod';

export const GENRES = [
  'fantasy',
  'romance',
  'science-fiction',
  'mystery',
  'young-adult',
  'thriller',
  'classics',
  'literary-fiction',
  'historical-fiction',
  'horror',
  'graphic-novels',
  'poetry',
  'biography',
  'history',
  'science',
  'self-help',
] as const;
export type Genre = (typeof GENRES)[number];

export const genreSchema = z.enum(GENRES);

export const GENRE_LABELS: Record<Genre, string> = {
  fantasy: 'Fantasy',
  romance: 'Romance',
  'science-fiction': 'Sci-Fi',
  mystery: 'Mystery',
  'young-adult': 'Young Adult',
  thriller: 'Thriller',
  classics: 'Classics',
  'literary-fiction': 'Literary Fiction',
  'historical-fiction': 'Historical Fiction',
  horror: 'Horror',
  'graphic-novels': 'Comics & Manga',
  poetry: 'Poetry',
  biography: 'Biography',
  history: 'History',
  science: 'Science',
  'self-help': 'Self-Help',
};
