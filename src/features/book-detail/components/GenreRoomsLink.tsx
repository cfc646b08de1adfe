import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

/** Replaces BookCommunity for a book that cannot have a room. */
export function GenreRoomsLink(): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={MessagesSquare}
        title="Talk in a genre room"
        subtitle="This imported book isn’t in the catalog, so it has no room of its own."
        onPress={() => router.navigate('/rooms/genres')}
      />
    </ListGroup>
  );
}
