import type { InfoPageContent } from './infoPage';

export const HELP_PAGE: InfoPageContent = {
  title: 'Help',
  introduction: 'Answers to common questions. For anything else, write to us at the address below.',
  sections: [
    {
      topic: 'account',
      title: 'Do I need an account?',
      paragraphs: [
        'No. Link an e-mail address when you want to use another phone, follow readers or host a meetup. Until then, signing out or removing the app loses your list.',
      ],
    },
    {
      topic: 'spoilers',
      title: 'Why is a message covered?',
      paragraphs: [
        'Its author was further into the book than you are. It opens when your progress gets there, or when you tap it.',
        'If the book isn’t on your list, the room asks where you are. “Safe from” sets from where your own next message can be read.',
      ],
    },
    {
      topic: 'books',
      title: 'My book isn’t in the catalog',
      paragraphs: [
        'Choose “Not in catalog” under the search results and add it yourself. To bring a whole library, choose “Import a library” in Profile.',
      ],
    },
    {
      topic: 'offline',
      title: 'What works offline?',
      paragraphs: [
        'Your list, book search and the rooms you joined. Edits and messages are sent when you reconnect.',
      ],
    },
    {
      topic: 'mail',
      title: 'My code didn’t arrive',
      paragraphs: [
        'Look in your spam folder and check the address for a typo. A code works only on the phone that asked for it, and only its latest one.',
      ],
    },
    {
      topic: 'reports',
      title: 'Someone is bothering me',
      paragraphs: [
        'Press and hold their message, then choose Report or Block. They aren’t told. If you are under 18, tell an adult you trust as well.',
      ],
    },
  ],
};
