import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const dialogCountStore = createStore(() => ({ count: 0 }));

/** Counts the calling panel as an open dialog while it is mounted. */
export function useDialogPresence(): void {
  useEffect(() => {
    dialogCountStore.setState(({ count }) => ({ count: count + 1 }));
    return () => dialogCountStore.setState(({ count }) => ({ count: count - 1 }));
  }, []);
}

export function useIsDialogOpen(): boolean {
  return useStore(dialogCountStore, ({ count }) => count > 0);
}
