/** The first path segment of each screen that shows one entity. */
type DetailScreen = 'book' | 'club' | 'invitation' | 'meetup' | 'reader' | 'room';

export function getDetailPath(screen: DetailScreen, id: string): string {
  return `/${screen}/${encodeURIComponent(id)}`;
}

/** Opens a room at one of its messages. */
export function getMessagePath(roomId: string, messageId: string): string {
  return `${getDetailPath('room', roomId)}?messageId=${encodeURIComponent(messageId)}`;
}
