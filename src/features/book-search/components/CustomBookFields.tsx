import { LIST_STATUS_LABELS, LIST_STATUSES } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { SegmentedControl } from '@/components/SegmentedControl';

import type { CustomBookForm } from '../hooks/useCustomBookForm';

export const NAME_FIELD_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export const NUMBER_FIELD_PROPS = {
  placeholder: 'Optional',
  inputMode: 'numeric',
  returnKeyType: 'done',
  className: 'flex-1',
} as const;

export const STATUS_OPTIONS = LIST_STATUSES.map((value) => ({
  value,
  label: LIST_STATUS_LABELS[value],
}));

/** What a book needs comes first: title, author and status. */
export function CustomBookFields({ form, status, selectStatus }: CustomBookForm): ReactElement {
  const { control } = form;
  return (
    <>
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="title"
        label="Title"
        placeholder="Book title"
        onSubmitEditing={() => form.setFocus('author')}
      />
      <FormTextField
        {...NAME_FIELD_PROPS}
        control={control}
        name="author"
        label="Author"
        placeholder="Author’s name"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <Field label="Add to">
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={selectStatus}
        />
      </Field>
      <View className="flex-row gap-3">
        <FormTextField {...NUMBER_FIELD_PROPS} control={control} name="year" label="Year" />
        <FormTextField {...NUMBER_FIELD_PROPS} control={control} name="totalPages" label="Pages" />
      </View>
    </>
  );
}
