import { zodResolver } from '@hookform/resolvers/zod';
import { countTags, createTagReplacementEdits, tagFormSchema } from '@inkgrove/domain';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { confirmAction } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { FormSheet } from '@/components/FormSheet';
import { FormTextField } from '@/components/FormTextField';
import { ListRow } from '@/components/ListRow';
import { navigateBack } from '@/components/navigateBack';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { formatCount } from '@/lib/formatNumbers';

import { useBookMarks, useEditMarks, useListedTagCounts } from '../hooks/useBookMarks';
import { useListRefresh } from '../hooks/useListRefresh';

export function TagsScreen(): ReactElement {
  // A tag of removed books is listed too, since it counts towards the limit.
  const tags = [...countTags(useBookMarks((state) => state.marksByBookId).values()).keys()];
  const countsByTag = useListedTagCounts();
  const listRefresh = useListRefresh();
  const [editedTag, setEditedTag] = useState<string | null>(null);

  return (
    <Screen header={<StackHeader title="Your tags" />}>
      <PagedList
        query={{ items: tags, ...listRefresh }}
        keyExtractor={(tag) => tag}
        renderItem={({ item: tag }) => (
          <ListRow
            icon={Tag}
            title={tag}
            subtitle={formatCount(countsByTag.get(tag) ?? 0, 'book')}
            onPress={() => setEditedTag(tag)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Tag}
            title="No tags yet"
            message="Add one on any book of your list."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        }
      />
      {editedTag !== null && <EditTagSheet tag={editedTag} onClose={() => setEditedTag(null)} />}
    </Screen>
  );
}

function EditTagSheet({ tag, onClose }: { tag: string; onClose: () => void }): ReactElement {
  const marksByBookId = useBookMarks((state) => state.marksByBookId);
  const editMarks = useEditMarks();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { tag },
  });

  async function replaceTag(newTag: string | null): Promise<void> {
    if (await editMarks(createTagReplacementEdits(marksByBookId, tag, newTag))) {
      onClose();
    }
  }

  async function deleteTag(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${tag}”?`,
      message: 'The tag is taken off every book. The books stay on your list.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await replaceTag(null);
    }
  }

  return (
    <FormSheet
      title="Edit tag"
      submitLabel="Rename"
      formState={formState}
      onSubmit={handleSubmit((form) => replaceTag(form.tag))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="tag"
        label="Name"
        hint="The name of another tag merges the two."
        autoCapitalize="none"
        returnKeyType="done"
      />
      <Button
        label="Delete tag"
        icon={Trash}
        variant="dangerText"
        size="medium"
        className="mt-2 self-center"
        onPress={() => void deleteTag()}
      />
    </FormSheet>
  );
}
