import type { ModerationCase, ReportTarget } from '@inkgrove/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

const TARGET_PREFIXES: Record<ReportTarget['type'], string> = {
  message: 'Message in',
  user: 'Reader',
  event: 'Meetup:',
  book: 'Book:',
  club: 'Club:',
  entry: 'Book on their list:',
  review: 'Review of',
};

interface CardHeadingProps {
  moderationCase: ModerationCase;
  age: string;
  /** The badges. */
  children: ReactNode;
}

export function CardHeading({
  moderationCase: { target, content },
  age,
  children,
}: CardHeadingProps): ReactElement {
  const subject = target.type === 'user' ? 'profile' : (content.title ?? 'a closed room');
  return (
    <>
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap gap-1.5">{children}</View>
        <Text variant="footnote" color="muted" className="pt-1">
          {age}
        </Text>
      </View>
      <Text variant="footnote" color="muted">
        {TARGET_PREFIXES[target.type]} {subject}
      </Text>
    </>
  );
}
