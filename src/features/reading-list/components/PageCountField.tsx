import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import { useUsualPageCount } from '@/features/books/hooks/useUsualPageCount';
import { formatNumber } from '@/lib/formatNumbers';

export interface PageCountFieldState {
  text: string;
  errorMessage: string | undefined;
  setText: (text: string) => void;
}

interface PageCountFieldProps extends PageCountFieldState {
  bookId: string;
  label: string;
  hint?: string;
  onSubmit: () => Promise<void>;
}

/** Suggests the count that other readers of the book use. */
export function PageCountField({
  bookId,
  text,
  errorMessage,
  setText,
  onSubmit,
  ...fieldProps
}: PageCountFieldProps): ReactElement {
  const [wasFocused, setWasFocused] = useState(false);
  const usualPageCount = useUsualPageCount(bookId, wasFocused || errorMessage !== undefined);
  return (
    <View className="gap-2">
      <TextField
        {...fieldProps}
        value={text}
        error={errorMessage}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onFocus={() => setWasFocused(true)}
        onChangeText={setText}
        onSubmitEditing={() => void onSubmit()}
      />
      {usualPageCount !== null && text !== String(usualPageCount) && (
        <Chip
          icon={Users}
          label={`Use ${formatNumber(usualPageCount)}, like other readers`}
          className="max-w-full self-start"
          onPress={() => setText(String(usualPageCount))}
        />
      )}
    </View>
  );
}
