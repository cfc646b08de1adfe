import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { confirmAction } from '@/components/dialogs';

export function confirmContactDetails(): Promise<boolean> {
  return confirmAction({
    icon: ShieldAlert,
    title: 'Share contact details?',
    message:
      'This looks like a phone number or an e-mail address. Anyone on Inkgrove can read this room.',
    confirmLabel: 'Send anyway',
    cancelLabel: 'Edit message',
    isDestructive: true,
  });
}
