/** The prefix of every query that a change to an event or a seat invalidates. */
export const EVENTS_QUERY_KEY = ['events'] as const;

/** The prefix of the paged queries whose items are events. */
export const EVENT_LISTS_QUERY_KEY = [...EVENTS_QUERY_KEY, 'lists'] as const;
