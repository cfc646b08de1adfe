import type { Genre, ReactionType } from '@inkgrove/domain';

import type { ReaderName } from './readers';

export interface MessageOptions {
  /** In a book room. Defaults to the start, or to the position of the message that it answers. */
  progressPercent?: number;
  /** In a genre room. */
  isSpoiler?: boolean;
  /** The index, in the same conversation, of the message that this one answers. */
  replyToIndex?: number;
  reactions?: Partial<Record<ReaderName, ReactionType>>;
}

export interface Conversation {
  room: { title: string } | { genre: Genre };
  minutesSinceLastMessage: number;
  messages: [author: ReaderName, body: string, options?: MessageOptions][];
}

export const CONVERSATIONS: Conversation[] = [
  {
    room: { title: 'Frankenstein' },
    minutesSinceLastMessage: 4,
    messages: [
      [
        'sam',
        'Did I pick up the wrong book? It is just letters from a man on a boat.',
        { progressPercent: 4, reactions: { theo: 'laugh', ana: 'laugh', ines: 'laugh' } },
      ],
      [
        'mira',
        'Right book! Keep Walton in mind. He wants glory and a friend, and he is not the only one.',
        { replyToIndex: 0, reactions: { sam: 'like' } },
      ],
      [
        'ines',
        'Two years of work, the creature opens one eye, and Victor goes to bed. To bed!',
        { progressPercent: 22, reactions: { ana: 'laugh', mira: 'laugh' } },
      ],
      [
        'ana',
        'And no castle, no assistant, no "It\'s alive". The films made up nearly everything I thought I knew.',
        { progressPercent: 25, replyToIndex: 2 },
      ],
      [
        'theo',
        '"I ought to be thy Adam, but I am rather the fallen angel." Nobody told me he would be the most eloquent person in the book.',
        { progressPercent: 43, reactions: { mira: 'love', ana: 'love' } },
      ],
      [
        'mira',
        'When Victor tears up the second creature, is that his first responsible act or his cruellest? I change my mind on every reread.',
        { progressPercent: 76 },
      ],
      [
        'ana',
        'She began this at eighteen. I am going to go and think about what I was doing at eighteen.',
        { reactions: { ines: 'like', sam: 'insight' } },
      ],
    ],
  },
  {
    room: { title: 'Dune' },
    minutesSinceLastMessage: 38,
    messages: [
      [
        'robin',
        'Thirty pages in and I have looked up eleven words. Does it get easier?',
        { progressPercent: 5 },
      ],
      [
        'kenji',
        'It does. There is a glossary at the back, but you can let most of it wash over you until they land on Arrakis.',
        { replyToIndex: 0, reactions: { robin: 'like', ana: 'like' } },
      ],
      [
        'ana',
        'Leto abandoning a full load of spice to save the crew told me more about him than any speech.',
        { progressPercent: 22, reactions: { kwame: 'insight' } },
      ],
      [
        'kwame',
        'Herbert names the traitor almost at once and it is still unbearable to watch. Dread beats surprise.',
        { progressPercent: 36, reactions: { kenji: 'insight' } },
      ],
      [
        'kenji',
        'The further I get, the more it reads like a warning about heroes.',
        { progressPercent: 75 },
      ],
    ],
  },
  {
    room: { title: 'Pride and Prejudice' },
    minutesSinceLastMessage: 190,
    messages: [
      [
        'deniz',
        'Mr Collins proposing with a numbered list of reasons is the funniest thing I have read this year.',
        { progressPercent: 31, reactions: { noor: 'laugh', mira: 'laugh' } },
      ],
      [
        'mira',
        'Austen is even better read aloud. Give every pompous character your slowest voice.',
        { replyToIndex: 0 },
      ],
      [
        'noor',
        '"Till this moment I never knew myself." The turning point is a woman rereading a letter and admitting she was wrong.',
        { progressPercent: 55, reactions: { mira: 'love' } },
      ],
    ],
  },
  {
    room: { title: 'Piranesi' },
    minutesSinceLastMessage: 420,
    messages: [
      [
        'juno',
        'I have no idea what is going on and I would protect this narrator with my life.',
        { progressPercent: 12, reactions: { theo: 'love', ines: 'love' } },
      ],
      ['theo', 'That is exactly the right state to be in. Look nothing up.', { replyToIndex: 0 }],
      [
        'ines',
        'Finding entries in his own handwriting that he cannot remember writing gave me chills.',
        { progressPercent: 52 },
      ],
    ],
  },
  {
    room: { title: 'Project Hail Mary' },
    minutesSinceLastMessage: 1500,
    messages: [
      [
        'priya',
        'I failed physics and I am somehow on the edge of my seat over a pendulum.',
        { progressPercent: 6, reactions: { kenji: 'laugh' } },
      ],
      ['kenji', 'Come back and tell us when you are a third of the way in.', { replyToIndex: 0 }],
      [
        'priya',
        'ROCKY. That is all. That is the message.',
        { progressPercent: 40, reactions: { kenji: 'love' } },
      ],
    ],
  },
  {
    room: { genre: 'fantasy' },
    minutesSinceLastMessage: 17,
    messages: [
      ['robin', 'Is there good fantasy that is not 900 pages and the first of ten?'],
      [
        'theo',
        'A Wizard of Earthsea. Under 200 pages and not one wasted sentence.',
        { replyToIndex: 0, reactions: { robin: 'like', juno: 'like' } },
      ],
      [
        'ana',
        'The Night Circus stands alone too. More mood than plot, but what a mood.',
        { replyToIndex: 0 },
      ],
      [
        'juno',
        'My to-read pile did not need this conversation.',
        { reactions: { ana: 'laugh', theo: 'laugh' } },
      ],
    ],
  },
  {
    room: { genre: 'classics' },
    minutesSinceLastMessage: 95,
    messages: [
      [
        'kwame',
        'How do you all choose a translation? The library has three of Crime and Punishment.',
      ],
      [
        'deniz',
        'Read the first page of each and take home the one you forget to stop reading.',
        { replyToIndex: 0, reactions: { kwame: 'insight', mira: 'love' } },
      ],
      ['mira', 'And pick an edition with a list of characters. Everyone has three names.'],
    ],
  },
  {
    room: { genre: 'mystery' },
    minutesSinceLastMessage: 2900,
    messages: [
      ['priya', 'Never read any Agatha Christie. Where do I start?'],
      [
        'noor',
        'And Then There Were None, and then Roger Ackroyd before anybody tells you a thing about it.',
        { replyToIndex: 0, reactions: { priya: 'like' } },
      ],
      [
        'kenji',
        'In And Then There Were None, do not cross anyone off just because they seem to be dead.',
        { isSpoiler: true },
      ],
    ],
  },
];
