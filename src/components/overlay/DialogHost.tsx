import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { cancelAllDialogs, dialogStore } from '@/components/dialogs';
import { useAnnouncement } from '@/components/useAnnouncement';

import { DialogPanel } from './DialogPanel';
import { Portal } from './Portal';

export function DialogHost(): ReactElement | null {
  const request = useStore(dialogStore, (state) => state.requests[0]);

  useEffect(() => cancelAllDialogs, []);

  useAnnouncement(request?.title);

  if (!request) {
    return null;
  }
  return (
    <Portal key={request.id} onRequestClose={request.onCancel}>
      <DialogPanel request={request} />
    </Portal>
  );
}
