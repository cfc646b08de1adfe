import type { ReactElement } from 'react';

import { Text } from '@/components/Text';

export function ResultGroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="muted" className="pb-1 pt-3">
      {title}
    </Text>
  );
}
