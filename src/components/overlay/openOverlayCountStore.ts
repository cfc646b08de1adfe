import { createStore } from 'zustand/vanilla';

/** The number of open sheets, dialogs and modals in all portal hosts. */
export const openOverlayCountStore = createStore(() => 0);
