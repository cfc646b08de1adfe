import type { ListEntry } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconText } from '@/components/IconText';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';

import { describeStart } from '../describeEntry';
import type { ProgressForm } from '../hooks/useProgressForm';
import { PageCountField } from './PageCountField';
import { ProgressStepper } from './ProgressStepper';

interface ProgressFieldsProps {
  entry: ListEntry;
  form: ProgressForm;
  onStep?: () => void;
  /** Shows a Save button above the input, where the keyboard cannot cover it. */
  onSave?: () => void;
}

function UnitChips({ form }: { form: ProgressForm }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Progress unit" className="flex-row gap-1.5">
      <Chip
        label="Pages"
        isSelected={form.unit === 'pages'}
        onPress={() => form.setUnit('pages')}
      />
      <Chip
        label="%"
        aria-label="Percent"
        isSelected={form.unit === 'percent'}
        onPress={() => form.setUnit('percent')}
      />
    </View>
  );
}

export function ProgressFields({ entry, form, onStep, onSave }: ProgressFieldsProps): ReactElement {
  // A reader who does not know the page count must still be able to switch to percent.
  const showsUnits = onSave === undefined || form.pageCountField !== null;

  useAnnouncement(form.errorMessage);
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline" color="muted">
          Your progress
        </Text>
        <View className="flex-row gap-1.5">
          {showsUnits && <UnitChips form={form} />}
          {onSave && (
            <Button
              label="Save"
              aria-label="Save progress"
              variant="white"
              size="small"
              className={showsUnits ? undefined : 'px-6'}
              onPress={onSave}
            />
          )}
        </View>
      </View>
      <ProgressStepper form={form} onStep={onStep} />
      {form.errorMessage !== undefined && (
        <IconText role="alert" icon={CircleAlert} color="danger" className="justify-center">
          {form.errorMessage}
        </IconText>
      )}
      {form.pageCountField && (
        <PageCountField
          {...form.pageCountField}
          bookId={entry.bookId}
          label="Pages in your edition"
          onSubmit={form.submitForm}
        />
      )}
      <ProgressBar percent={form.percent} label="Reading progress" />
      <View className="flex-row justify-between gap-3">
        <Text variant="footnote" color="muted" className="shrink">
          {describeStart(entry)}
        </Text>
        <Text variant="footnote" weight="bold" color="primary">
          {form.percent}%
        </Text>
      </View>
    </View>
  );
}
