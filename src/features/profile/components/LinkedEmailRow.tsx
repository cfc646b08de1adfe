import { useQuery } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useSession } from '@/lib/session/useSession';
import { useIsOnline } from '@/lib/useIsOnline';

import { fetchLinkedEmail } from '../api';

export function LinkedEmailRow(): ReactElement {
  const session = useSession();
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useQuery({
    queryKey: ['linkedEmail'],
    queryFn: () => fetchLinkedEmail(session),
    staleTime: Infinity,
  });

  if (isError && isOnline) {
    return (
      <ListRow
        icon={Mail}
        title="E-mail"
        subtitle="Couldn’t be loaded. Tap to try again."
        onPress={() => void refetch()}
      />
    );
  }
  const placeholder = isOnline ? 'Loading…' : 'Shown when you’re online';
  return <ListRow icon={Mail} title="E-mail" subtitle={data ?? placeholder} />;
}
