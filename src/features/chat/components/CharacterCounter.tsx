import { MAX_MESSAGE_LENGTH } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/formatNumbers';

const MIN_VISIBLE_LENGTH = MAX_MESSAGE_LENGTH - 100;

export function CharacterCounter({ length }: { length: number }): ReactElement | null {
  if (length < MIN_VISIBLE_LENGTH) {
    return null;
  }
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const count = `${formatNumber(length)} / ${formatNumber(MAX_MESSAGE_LENGTH)}`;
  return (
    <Text
      role={isTooLong ? 'alert' : undefined}
      variant="footnote"
      color={isTooLong ? 'danger' : 'muted'}
      className="px-2 text-right"
    >
      {isTooLong ? `Too long to send: ${count} characters` : count}
    </Text>
  );
}
