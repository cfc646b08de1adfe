import { cleanText, type ModerationCase } from '@inkgrove/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { LevelBadge } from '@/components/LevelBadge';
import { Text } from '@/components/Text';
import { ProfileLink } from '@/features/auth/components/ProfileLink';
import { formatDate, formatTime } from '@/lib/formatDates';

/** A longer text starts collapsed, so that the card's buttons stay within reach. */
const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 8;

export function ReportedContentBubble({ content }: Pick<ModerationCase, 'content'>): ReactElement {
  const { authorId, authorHandle, authorLevel, sentAt } = content;
  const text = cleanText(content.text);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && text.length > MAX_UNCOLLAPSED_LENGTH;
  const authorLine = (
    <View className="flex-row items-center gap-1.5">
      <Text variant="caption" weight="bold" className="min-w-0 shrink">
        {authorHandle}
      </Text>
      {authorLevel !== null && <LevelBadge level={authorLevel} />}
    </View>
  );

  return (
    <View className="flex-row gap-2">
      <Avatar userId={authorId ?? ''} handle={authorHandle} size={32} />
      <View className="flex-1 gap-1 rounded-2xl rounded-tl bg-surface-raised px-3 py-2.5">
        {authorId === null ? (
          authorLine
        ) : (
          <ProfileLink userId={authorId} handle={authorHandle} hitSlop={12}>
            {authorLine}
          </ProfileLink>
        )}
        {text !== authorHandle && text !== '' && (
          <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>{text}</Text>
        )}
        {isCollapsed && (
          <Button
            label="Show all"
            variant="outline"
            size="small"
            className="mt-1 self-start"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {sentAt !== null && (
          <Text variant="footnote" color="muted" className="self-end">
            {formatDate(sentAt)}, {formatTime(sentAt)}
          </Text>
        )}
      </View>
    </View>
  );
}
