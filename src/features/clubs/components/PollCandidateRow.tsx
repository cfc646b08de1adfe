import { type Book, setClubVoteContract } from '@inkgrove/domain';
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

import { useClubMutation } from '../hooks/useClubMutation';

interface PollCandidateRowProps {
  vote: { clubId: string; pollId: string; candidateId: string };
  book: Book;
  voteCount: number;
  memberCount: number;
  hasOwnVote: boolean;
  isOpen: boolean;
  /** Present for the owner on a tied book. */
  onChoose?: () => void;
}

const ROW_CLASS_NAME = 'flex-row items-center gap-3 py-1';

export function PollCandidateRow({
  vote,
  book,
  voteCount,
  memberCount,
  hasOwnVote,
  isOpen,
  onChoose,
}: PollCandidateRowProps): ReactElement {
  const { mutate, isPending, variables } = useClubMutation(setClubVoteContract);
  const isChecked = isPending ? variables.isSelected : hasOwnVote;
  const label = `${book.title}, ${formatCount(voteCount, 'vote')}`;
  const content = (
    <>
      <BookCover book={book} width={34} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-end gap-2">
          <Text variant="label" numberOfLines={3} className="flex-1">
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

  if (!isOpen) {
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
      aria-busy={isPending}
      onPress={() => !isPending && mutate({ ...vote, isSelected: !isChecked })}
    >
      {content}
      <Icon size={24} color={isChecked ? colors.primaryText : colors.textMuted} />
    </PressableScale>
  );
}
