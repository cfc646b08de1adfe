import type { ListEntry } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { getCoverPalette } from '@/components/getCoverPalette';
import { Glow } from '@/components/Glow';
import { mergeClassNames } from '@/components/mergeClassNames';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { useIsCompactLayout } from '@/components/useIsCompactLayout';
import { EntryCover } from '@/features/books/components/EntryCover';

import { useMarksOfBook } from '../hooks/useBookMarks';
import { openBookDetail } from '../navigation';
import { EntryProgress } from './EntryProgress';

const COVER_WIDTH = 102;
const COMPACT_COVER_WIDTH = 76;

interface ReadingNowCardProps {
  entry: ListEntry;
  onUpdateProgress: () => void;
}

export function ReadingNowCard({ entry, onUpdateProgress }: ReadingNowCardProps): ReactElement {
  const { book } = entry;
  const marks = useMarksOfBook(book.id);
  const isCompact = useIsCompactLayout();
  return (
    <Card
      className={mergeClassNames(
        'flex-row items-center rounded-[28px] border-border-strong py-[18px]',
        isCompact ? 'gap-3.5' : 'gap-5 pl-5',
      )}
    >
      <Glow color={getCoverPalette(book).accent} />
      <PressableScale aria-label="Open book details" onPress={() => openBookDetail(book.id)}>
        <View style={{ transform: [{ rotate: '-4deg' }] }}>
          <EntryCover entry={entry} width={isCompact ? COMPACT_COVER_WIDTH : COVER_WIDTH} />
        </View>
      </PressableScale>
      <View className="flex-1 gap-2.5">
        <PressableScale
          aria-label={`${book.title} by ${book.author}, reading now`}
          pressedScale={0.99}
          onPress={() => openBookDetail(book.id)}
        >
          <View className="mb-1.5 self-start rounded-full bg-text/15 px-2.5 py-1">
            <Text variant="overline">Reading now</Text>
          </View>
          <Text
            variant={isCompact ? 'headline' : 'section'}
            numberOfLines={3}
            className={isCompact ? 'leading-[20px]' : 'leading-[24px]'}
          >
            {book.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {book.author}
          </Text>
        </PressableScale>
        <EntryProgress entry={entry} marks={marks} />
        <Button
          label="Update progress"
          variant="white"
          size="medium"
          className="px-2"
          onPress={onUpdateProgress}
        />
      </View>
    </Card>
  );
}
