import { GENRES } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { RoomListLayout } from '../components/RoomListLayout';
import { useGenreRooms } from '../hooks/useGenreRooms';

export function GenreRoomsScreen(): ReactElement {
  return <RoomListLayout title="Genre rooms" query={useGenreRooms(GENRES)} />;
}
