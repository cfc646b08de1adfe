import { type Event, isEventOpen, maskSlurs } from '@inkgrove/domain';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from '@/components/IconText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { getDetailPath } from '@/lib/detailPaths';

import { formatAvailability } from '../describeAttendance';

const SAFETY_ADVICE =
  'Stay at the public venue, tell someone where you’ll be, and arrange your own way home. Under 18? Bring an adult you trust.';

interface EventAboutProps {
  event: Event;
  now: number;
}

export function EventAbout({ event, now }: EventAboutProps): ReactElement {
  const { book, description } = event;

  return (
    <>
      {description !== '' && (
        <View className="-mt-1">
          <SectionHeader title="About" />
          <Text selectable color="secondary">
            {maskSlurs(description)}
          </Text>
        </View>
      )}
      <IconText icon={Users}>{formatAvailability(event, now)}</IconText>
      {book !== null && (
        <ListGroup>
          <ListRow
            icon={BookOpen}
            title={book.title}
            subtitle={book.author}
            onPress={() => router.navigate(getDetailPath('book', book.id))}
          />
        </ListGroup>
      )}
      {event.mode === 'in_person' && isEventOpen(event, now) && (
        <Notice icon={ShieldCheck} title="Meet safely" message={SAFETY_ADVICE} />
      )}
    </>
  );
}
