import { countFilterConditions, GENRE_LABELS, GENRES, type ListFilter } from '@inkgrove/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import { FORMAT_OPTIONS } from '../describeEntry';
import { useListedTagCounts } from '../hooks/useBookMarks';
import { useListEntries } from '../hooks/useListEntries';
import { ChoiceChips } from './ChoiceChips';

const MARK_OPTIONS = [
  { value: 'isOwned', label: 'Owned' },
  { value: 'isPaused', label: 'Paused' },
] as const;
const RATING_OPTIONS = [5, 4, 3, 2].map((value) => ({
  value,
  label: value === 5 ? '5' : `${value} and up`,
}));

interface FilterSheetProps {
  filter: ListFilter;
  onChange: (filter: ListFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const entries = useListEntries();
  const tags = [...useListedTagCounts().keys()];
  const genres = GENRES.filter((genre) => entries.some(({ book }) => book.genre === genre));

  function openTags(): void {
    onClose();
    onChange({ ...filter, tag: undefined });
    router.navigate('/tags');
  }

  return (
    <Sheet
      isOpen
      title="Filter"
      onClose={onClose}
      footer={
        <>
          <Button label="Show books" onPress={onClose} />
          {countFilterConditions(filter) > 0 && (
            <Button
              label="Clear filters"
              variant="mutedText"
              size="medium"
              onPress={() => onChange({})}
            />
          )}
        </>
      }
    >
      <View className="gap-4">
        <ChoiceChips
          title="Format"
          options={FORMAT_OPTIONS}
          value={filter.format}
          onChange={(format) => onChange({ ...filter, format })}
        />
        <ChoiceChips
          title="Marked"
          options={MARK_OPTIONS}
          value={filter.mark}
          onChange={(mark) => onChange({ ...filter, mark })}
        />
        <ChoiceChips
          title="Your rating"
          options={RATING_OPTIONS}
          value={filter.minRating}
          onChange={(minRating) => onChange({ ...filter, minRating })}
        />
        <ChoiceChips
          title="Tag"
          options={tags.map((tag) => ({ value: tag, label: tag }))}
          value={filter.tag}
          onChange={(tag) => onChange({ ...filter, tag })}
        />
        {tags.length > 0 && (
          <Button
            label="Rename or delete tags"
            variant="text"
            size="small"
            className="-mt-2 self-start px-0"
            onPress={openTags}
          />
        )}
        <ChoiceChips
          title="Genre"
          options={genres.map((genre) => ({ value: genre, label: GENRE_LABELS[genre] }))}
          value={filter.genre}
          onChange={(genre) => onChange({ ...filter, genre })}
        />
      </View>
    </Sheet>
  );
}
