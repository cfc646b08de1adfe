import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow, type ListRowContentProps } from '@/components/ListRow';

export function RouteRow({
  path,
  ...rowProps
}: ListRowContentProps & { path: string }): ReactElement {
  return <ListRow {...rowProps} onPress={() => router.navigate(path)} />;
}
