import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { confirmDiscard } from './confirmDiscard';

interface DiscardConfirmation {
  /** Call after a successful save and before navigating, to skip the question. */
  allowNavigation: () => void;
}

/** Asks before the back button, the back gesture or a navigation removes an edited form. */
export function useDiscardConfirmation(isDirty: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const confirmation = isNavigationAllowed.current ? Promise.resolve(true) : confirmDiscard();
    void confirmation.then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  const allowNavigation = useCallback(() => {
    isNavigationAllowed.current = true;
  }, []);

  return { allowNavigation };
}
