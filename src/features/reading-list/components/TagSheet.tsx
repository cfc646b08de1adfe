import { zodResolver } from '@hookform/resolvers/zod';
import { countTags, NO_BOOK_MARKS, tagFormSchema } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { formatCount } from '@/lib/formatNumbers';

import { useBookMarks, useEditMarks } from '../hooks/useBookMarks';

interface TagSheetProps {
  bookIds: readonly string[];
  onClose: () => void;
}

/** Each tap is saved at once. A tag is selected when every one of the books has it. */
export function TagSheet({ bookIds, onClose }: TagSheetProps): ReactElement {
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const editMarks = useEditMarks();
  const tags = [...countTags(marksByBookId.values()).keys()];
  const ownCounts = countTags(bookIds.map((bookId) => marksByBookId.get(bookId) ?? NO_BOOK_MARKS));
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { tag: '' },
  });

  function setTag(tag: string, isSelected: boolean): Promise<boolean> {
    const change = isSelected ? { addedTags: [tag] } : { removedTags: [tag] };
    return editMarks(bookIds.map((bookId) => ({ bookId, ...change })));
  }

  const addTag = handleSubmit(async ({ tag }) => {
    if (await setTag(tag, true)) {
      reset();
    }
  });

  return (
    <FormSheet
      title={bookIds.length === 1 ? 'Tags' : `Tag ${formatCount(bookIds.length, 'book')}`}
      subtitle="Only you see your tags."
      submitLabel={formState.isDirty ? 'Add tag' : 'Done'}
      formState={formState}
      onSubmit={formState.isDirty ? addTag : () => Promise.resolve(onClose())}
      onClose={onClose}
    >
      <View className="gap-4">
        <FormTextField
          control={control}
          name="tag"
          label="New tag"
          placeholder="book club, favourites…"
          autoCapitalize="none"
          returnKeyType="done"
          onSubmitEditing={() => void addTag()}
        />
        <View className="flex-row flex-wrap gap-2">
          {tags.map((tag) => {
            const isSelected = ownCounts.get(tag) === bookIds.length;
            return (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                className="max-w-full"
                isSelected={isSelected}
                onPress={() => void setTag(tag, !isSelected)}
              />
            );
          })}
        </View>
      </View>
    </FormSheet>
  );
}
