import { memoizePerSession } from '@/lib/session/memoizePerSession';
import type { Session } from '@/lib/session/Session';

/** Returns a getter that calls `createValue` once for each session and room. */
export function memoizePerRoom<Value extends object>(
  createValue: (session: Session, roomId: string) => Value,
): (session: Session, roomId: string) => Value {
  const getValuesByRoomId = memoizePerSession(() => new Map<string, Value>());
  return (session, roomId) => {
    const valuesByRoomId = getValuesByRoomId(session);
    const value = valuesByRoomId.get(roomId) ?? createValue(session, roomId);
    valuesByRoomId.set(roomId, value);
    return value;
  };
}
