import type { ModerationCase } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatDate, formatTime } from '@/lib/formatDates';

export function ReportedContentBubble({ content }: Pick<ModerationCase, 'content'>): ReactElement {
  const { authorId, authorHandle, text, sentAt } = content;
  return (
    <View className="flex-row gap-2">
      <Avatar userId={authorId ?? ''} handle={authorHandle} size={32} />
      <View className="flex-1 gap-1 rounded-2xl rounded-tl bg-surface-raised px-3 py-2.5">
        <Text variant="caption" weight="bold">
          {authorHandle}
        </Text>
        {text !== authorHandle && text !== '' && <Text>{text}</Text>}
        {sentAt !== null && (
          <Text variant="footnote" color="muted" className="self-end">
            {formatDate(sentAt)}, {formatTime(sentAt)}
          </Text>
        )}
      </View>
    </View>
  );
}
