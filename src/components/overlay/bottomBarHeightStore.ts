import { createStore } from 'zustand/vanilla';

/** The total height of the BottomActionBars on the focused screen, in points. */
export const bottomBarHeightStore = createStore(() => 0);
