import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { cancelAllDialogs, dialogStore } from '@/components/dialogs';

import { DialogPanel } from './DialogPanel';
import { Portal } from './Portal';

export function DialogHost(): ReactElement | null {
  const request = useStore(dialogStore, (state) => state.requests[0]);

  useEffect(() => cancelAllDialogs, []);

  useEffect(() => {
    if (request) {
      AccessibilityInfo.announceForAccessibility(request.title);
    }
  }, [request]);

  if (!request) {
    return null;
  }
  return (
    <Portal key={request.id} onRequestClose={request.onCancel}>
      <DialogPanel request={request} />
    </Portal>
  );
}
