import { useQuery } from '@tanstack/react-query';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconText } from '@/components/IconText';
import { mergeClassNames } from '@/components/mergeClassNames';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useBlockedUserIds } from '@/features/blocking/hooks/useBlockedUserIds';
import { formatNumber } from '@/lib/formatNumbers';
import { useSession } from '@/lib/session/useSession';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { fetchHeadersInRange, MAX_OPENED_MESSAGE_COUNT } from '../api/messageHeaders';
import { isIncomingMessage } from '../unreadMessages';

interface OpenedMessagesNoticeProps {
  roomId: string;
  bookId: string;
  /** Must be known when the notice mounts: it counts the messages that open after that. */
  readPercent: number;
  className?: string;
  onShowMessage: (messageId: string) => void;
}

function describeOpenedMessages(count: number, isLowerBound: boolean): string {
  return count === 1 && !isLowerBound
    ? '1 message has just opened'
    : `${formatNumber(count)}${isLowerBound ? '+' : ''} messages have just opened`;
}

/** Says how many of a room's messages the user's latest progress has uncovered. */
export function OpenedMessagesNotice({
  roomId,
  bookId,
  readPercent,
  className,
  onShowMessage,
}: OpenedMessagesNoticeProps): ReactElement | null {
  const session = useSession();
  const viewer = { viewerId: session.uid, blockedUserIds: useBlockedUserIds() };
  const [fromPercent, setFromPercent] = useState(readPercent);
  const toPercent = useDebouncedValue(readPercent);
  const hasAdvanced = toPercent > fromPercent && readPercent > fromPercent;
  if (readPercent < fromPercent) {
    setFromPercent(readPercent);
  }
  const { data: headers = [] } = useQuery({
    queryKey: ['openedMessages', roomId, bookId, fromPercent, toPercent],
    queryFn: () => fetchHeadersInRange(session, roomId, { bookId, fromPercent, toPercent }),
    enabled: hasAdvanced,
  });
  const openedHeaders = headers.filter((header) => isIncomingMessage(header, viewer));
  const [firstHeader] = hasAdvanced ? openedHeaders : [];
  const text = describeOpenedMessages(
    openedHeaders.length,
    headers.length >= MAX_OPENED_MESSAGE_COUNT,
  );
  useAnnouncement(firstHeader ? text : null);

  if (firstHeader === undefined) {
    return null;
  }
  return (
    <View
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-between gap-2 rounded-field border border-primary/30 bg-primary/10 px-3 py-2',
        className,
      )}
    >
      <IconText icon={LockOpen} color="primary" className="shrink">
        {text}
      </IconText>
      <Button
        label="Go to first"
        variant="secondary"
        size="small"
        onPress={() => {
          setFromPercent(readPercent);
          onShowMessage(firstHeader.id);
        }}
      />
    </View>
  );
}
