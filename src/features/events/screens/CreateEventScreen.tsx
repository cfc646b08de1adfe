import { AppError } from '@inkgrove/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StackHeader } from '@/components/StackHeader';
import { useBook } from '@/features/books/hooks/useBook';
import { useListEntry } from '@/features/reading-list/hooks/useListEntry';
import { useCurrentUser } from '@/lib/session/useCurrentUser';
import { useNow } from '@/lib/useNow';

import { EventForm } from '../components/EventForm';
import { EventLoader } from '../components/EventLoader';
import { EventLoadingScreen } from '../components/EventLoadingScreen';
import { PrefilledEventForm } from '../components/PrefilledEventForm';
import { createBlankValues } from '../eventFormValues';
import type { NewEventParams } from '../navigation';

export function CreateEventScreen(): ReactElement {
  const { bookId, clubId, previousEventId } = useLocalSearchParams<NewEventParams>();
  const { isAnonymous } = useCurrentUser();
  // A book that only the user's list holds is published when the event is created.
  const listedBook = useListEntry(bookId ?? '')?.book;
  const { book: publicBook, status, retry } = useBook(listedBook ? null : (bookId ?? null));
  const book = listedBook ?? publicBook;
  const now = useNow();

  // Reached by a deep link; the buttons in the app offer to link before they navigate here.
  if (isAnonymous) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <EmptyState
          icon={Link}
          title="Link an account to host"
          message="It takes an e-mail address, and you keep your list, rooms and stars."
          action={{ label: 'Link account', onPress: () => router.navigate('/link-account') }}
        />
      </ScrollScreen>
    );
  }
  if (previousEventId !== undefined) {
    return (
      <EventLoader eventId={previousEventId} isHostOnly>
        {(event) => <PrefilledEventForm event={event} purpose="scheduleNext" />}
      </EventLoader>
    );
  }
  if (status !== 'ready') {
    const error =
      status === 'error' ? new AppError('unreachable', `book ${bookId} did not load`) : null;
    return <EventLoadingScreen error={error} onRetry={retry} />;
  }
  return (
    <EventForm
      initialValues={createBlankValues(book?.id ?? null, now)}
      initialBook={book}
      storedEvent={null}
      clubId={clubId ?? null}
    />
  );
}
