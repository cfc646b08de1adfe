import type { ListEntry } from '@inkgrove/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconText } from '@/components/IconText';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

import { describeStart } from '../describeEntry';
import type { ProgressForm } from '../hooks/useProgressForm';
import { ProgressStepper } from './ProgressStepper';

interface ProgressFieldsProps {
  entry: ListEntry;
  form: ProgressForm;
  onAddPageCount: () => void;
  onStep?: () => void;
}

export function ProgressFields({
  entry,
  form,
  onAddPageCount,
  onStep,
}: ProgressFieldsProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline" color="muted">
          Your progress
        </Text>
        {entry.totalPages === null ? (
          <Chip label="Add page count" onPress={onAddPageCount} />
        ) : (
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
        )}
      </View>
      <ProgressStepper form={form} onStep={onStep} />
      {form.errorMessage !== undefined && (
        <IconText role="alert" icon={CircleAlert} color="danger" className="justify-center">
          {form.errorMessage}
        </IconText>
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
