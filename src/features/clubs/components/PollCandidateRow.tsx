import type { Book } from '@inkgrove/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PressableScale } from '@/components/PressableScale';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { BookCover } from '@/features/books/components/BookCover';
import { formatCount } from '@/lib/formatNumbers';
import { colors } from '@/theme/colors';

interface PollCandidateRowProps {
  book: Book;
  voteCount: number;
  memberCount: number;
  isChecked: boolean;
  /** Absent once the poll has closed. */
  onToggle?: () => void;
  /** Present for the owner on a tied book. */
  onChoose?: () => void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-1';

export function PollCandidateRow({
  book,
  voteCount,
  memberCount,
  isChecked,
  onToggle,
  onChoose,
}: PollCandidateRowProps): ReactElement {
  const label = `${book.title}, ${formatCount(voteCount, 'vote')}`;
  const content = (
    <>
      <BookCover book={book} width={34} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-end gap-2">
          <Text variant="label" numberOfLines={2} className="flex-1">
            {book.title}
            <Text variant="caption" color="muted">{`  ${book.author}`}</Text>
          </Text>
          <Text variant="label">{voteCount}</Text>
        </View>
        <View aria-hidden>
          <ProgressBar
            percent={Math.round((voteCount * 100) / Math.max(1, memberCount))}
            label={label}
          />
        </View>
      </View>
    </>
  );

  if (!onToggle) {
    return (
      <View className={ROW_CLASS_NAME}>
        {content}
        {onChoose && (
          <Button
            label="Choose"
            aria-label={`Choose ${book.title}`}
            variant="outline"
            size="small"
            onPress={onChoose}
          />
        )}
      </View>
    );
  }
  const Icon = isChecked ? CircleCheck : Circle;
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      haptic="selection"
      pressedScale={0.985}
      className={ROW_CLASS_NAME}
      onPress={onToggle}
    >
      {content}
      <Icon size={24} color={isChecked ? colors.primaryText : colors.textMuted} />
    </PressableScale>
  );
}
