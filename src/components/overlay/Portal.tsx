import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from '@/lib/useRequiredContext';

import { PortalStoreContext } from './portalStore';
import { useIsScreenFocused } from './useIsScreenFocused';

interface PortalProps {
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Renders `children` in the nearest PortalHost while it is mounted on the focused screen. */
export function Portal({ onRequestClose, children }: PortalProps): null {
  const store = useRequiredContext(PortalStoreContext, 'PortalStoreContext');
  const id = useId();
  const isScreenFocused = useIsScreenFocused();

  useLayoutEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => store.getState().closeEntry(id);
  }, [store, id, isScreenFocused]);

  useLayoutEffect(() => {
    if (isScreenFocused) {
      store.getState().upsertEntry({ id, content: children, onRequestClose, isOpen: true });
    }
  }, [store, id, isScreenFocused, children, onRequestClose]);

  return null;
}
