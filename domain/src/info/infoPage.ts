/** What a section is about. The app draws an icon for it. */
export type InfoTopic =
  | 'account'
  | 'books'
  | 'deletion'
  | 'kindness'
  | 'location'
  | 'mail'
  | 'meetups'
  | 'messages'
  | 'offline'
  | 'privacy'
  | 'reports'
  | 'safety'
  | 'spoilers'
  | 'time'
  | 'type'
  | 'venues';

export interface InfoSection {
  topic: InfoTopic;
  title: string;
  paragraphs: string[];
}

/** Text that the app and the `web` function both show. */
export interface InfoPageContent {
  title: string;
  introduction: string;
  sections: InfoSection[];
}
