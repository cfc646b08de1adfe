import BookPlus from 'lucide-react-native/icons/book-plus';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { InfoPage, type InfoSection } from '../components/InfoPage';

const SECTIONS: InfoSection[] = [
  {
    icon: User,
    title: 'Do I need an account?',
    paragraphs: [
      'No. Link an e-mail address when you want to use another phone, follow readers or host a meetup. Until then, signing out or removing the app loses your list.',
    ],
  },
  {
    icon: EyeOff,
    title: 'Why is a message covered?',
    paragraphs: [
      'Its author was further into the book than you are. It opens when your progress gets there, or when you tap it.',
    ],
  },
  {
    icon: BookPlus,
    title: 'My book isn’t in the catalog',
    paragraphs: [
      'Choose “Not in catalog” under the search results and add it yourself. To bring a whole library, choose “Import a library” in Profile.',
    ],
  },
  {
    icon: WifiOff,
    title: 'What works offline?',
    paragraphs: [
      'Your list, book search and the rooms you joined. Edits and messages are sent when you reconnect.',
    ],
  },
  {
    icon: Mail,
    title: 'My code didn’t arrive',
    paragraphs: [
      'Look in your spam folder and check the address for a typo. Only the latest code works.',
    ],
  },
  {
    icon: Flag,
    title: 'Someone is bothering me',
    paragraphs: [
      'Press and hold their message, then choose Report or Block. They aren’t told. If you are under 18, tell an adult you trust as well.',
    ],
  },
];

export function HelpScreen(): ReactElement {
  return (
    <InfoPage
      title="Help"
      introduction="Answers to common questions. For anything else, write to us at the address below."
      sections={SECTIONS}
    />
  );
}
