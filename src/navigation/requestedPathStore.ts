import { createStore } from 'zustand/vanilla';

/** The path to open after Welcome: a deep link that arrived while signed out, or Rooms. */
export const requestedPathStore = createStore(() => ({ path: '/' }));
