import { setStringAsync } from 'expo-clipboard';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/showErrorToast';
import { showToast } from '@/components/toasts';
import { useServices } from '@/services/useServices';

export function ContactGroup(): ReactElement {
  const { supportEmail } = useServices().config;

  async function copyAddress(): Promise<void> {
    await setStringAsync(supportEmail);
    showToast({ message: 'No mail app opened', detail: 'The address is copied instead.' });
  }

  return (
    <ListGroup>
      <ListRow
        icon={Mail}
        title="Write to us"
        subtitle={supportEmail}
        onPress={() =>
          void Linking.openURL(`mailto:${supportEmail}`).catch(copyAddress).catch(showErrorToast)
        }
      />
    </ListGroup>
  );
}
