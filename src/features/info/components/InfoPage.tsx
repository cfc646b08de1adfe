import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconComponent } from '@/components/IconComponent';
import { IconTile } from '@/components/IconTile';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';

import { ContactGroup } from './ContactGroup';

export interface InfoSection {
  icon: IconComponent;
  title: string;
  paragraphs: string[];
}

interface InfoPageProps {
  title: string;
  introduction: string;
  sections: InfoSection[];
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
            <IconTile icon={section.icon} />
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
