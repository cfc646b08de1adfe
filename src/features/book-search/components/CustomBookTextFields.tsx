import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FormTextField } from '@/components/FormTextField';

import type { CustomBookForm } from '../hooks/useCustomBookForm';

export function CustomBookTextFields({ form }: { form: CustomBookForm }): ReactElement {
  const nameFieldProps = {
    control: form.control,
    autoCapitalize: 'words',
    autoComplete: 'off',
    returnKeyType: 'next',
    submitBehavior: 'submit',
  } as const;
  const numberFieldProps = {
    control: form.control,
    placeholder: 'Optional',
    inputMode: 'numeric',
    returnKeyType: 'done',
    className: 'flex-1',
  } as const;

  return (
    <>
      <FormTextField
        {...nameFieldProps}
        name="title"
        label="Title"
        placeholder="Book title"
        onSubmitEditing={() => form.setFocus('author')}
      />
      <FormTextField
        {...nameFieldProps}
        name="author"
        label="Author"
        placeholder="Author’s name"
        autoCorrect={false}
        onSubmitEditing={() => form.setFocus('year')}
      />
      <View className="flex-row gap-3">
        <FormTextField {...numberFieldProps} name="year" label="Year" />
        <FormTextField {...numberFieldProps} name="totalPages" label="Pages" />
      </View>
    </>
  );
}
