import type { InfoPageContent, InfoTopic } from '@inkgrove/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Feather from 'lucide-react-native/icons/feather';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/IconComponent';
import { IconTile } from '@/components/IconTile';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { ContactGroup } from './ContactGroup';

const TOPIC_ICONS: Record<InfoTopic, IconComponent> = {
  account: User,
  books: BookOpen,
  deletion: Trash,
  kindness: Heart,
  location: MapPin,
  mail: Mail,
  meetups: Calendar,
  messages: MessagesSquare,
  offline: WifiOff,
  privacy: Lock,
  reports: Flag,
  safety: ShieldCheck,
  spoilers: EyeOff,
  time: Clock,
  type: Feather,
  venues: Landmark,
};

interface InfoPageProps extends InfoPageContent {
  /** Shown above the introduction. */
  children?: ReactNode;
}

export function InfoPage({ title, introduction, sections, children }: InfoPageProps): ReactElement {
  return (
    <ScrollScreen gradient="forest" header={<StackHeader title={title} />} className="gap-3">
      {children}
      <Text variant="bodyLarge" color="secondary" className="px-1 pb-1">
        {introduction}
      </Text>
      {sections.map((section) => (
        <Card key={section.title} className="gap-2.5">
          <View className="flex-row items-center gap-3">
            <IconTile icon={TOPIC_ICONS[section.topic]} />
            <Text role="heading" variant="headline" className="flex-1">
              {section.title}
            </Text>
          </View>
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph} color="secondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      ))}
      <ContactGroup />
    </ScrollScreen>
  );
}
