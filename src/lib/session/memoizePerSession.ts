import type { Session } from './Session';

/** Returns a getter that calls `createValue` once for each session. */
export function memoizePerSession<Value extends object>(
  createValue: (session: Session) => Value,
): (session: Session) => Value {
  const valuesBySession = new WeakMap<Session, Value>();
  return (session) => {
    const value = valuesBySession.get(session) ?? createValue(session);
    valuesBySession.set(session, value);
    return value;
  };
}
