import type { ReactElement } from 'react';

import { RoomListLayout } from '../components/RoomListLayout';
import { useActiveBookRooms } from '../hooks/useActiveBookRooms';

export function ActiveBookRoomsScreen(): ReactElement {
  return <RoomListLayout title="Active book rooms" query={useActiveBookRooms()} />;
}
