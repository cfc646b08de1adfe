import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { BaseTextInput } from '@/components/BaseTextInput';
import { IconButton } from '@/components/IconButton';
import { mergeClassNames } from '@/components/mergeClassNames';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/formatNumbers';
import { MIN_TOUCH_TARGET } from '@/theme/layout';

import type { ProgressForm } from '../hooks/useProgressForm';

const MAX_DIGIT_COUNT = 5;
const DIGIT_WIDTH = 27;

interface ProgressStepperProps {
  form: ProgressForm;
  /** Called after the minus or plus button has changed the value. */
  onStep?: () => void;
}

function describeMaxValue({ unit, maxValue }: ProgressForm): string {
  if (unit === 'percent') {
    return '%';
  }
  return maxValue === null ? 'pages read' : `of ${formatNumber(maxValue)}`;
}

export function ProgressStepper({ form, onStep }: ProgressStepperProps): ReactElement {
  const isInPages = form.unit === 'pages';
  const unitName = isInPages ? 'page' : 'percent';

  function stepBy(delta: number): void {
    const value = form.value + delta;
    form.setText(String(value));
    AccessibilityInfo.announceForAccessibility(isInPages ? `Page ${value}` : `${value}%`);
    onStep?.();
  }

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon={Minus}
        label={`One ${unitName} back`}
        disabled={form.value === 0}
        onPress={() => stepBy(-1)}
      />
      <View className="flex-1 flex-row flex-wrap items-end justify-center gap-x-1.5">
        <BaseTextInput
          aria-label={isInPages ? 'Current page' : 'Percent read'}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={MAX_DIGIT_COUNT}
          // The digits are already 2.5 times the body size, and the width below assumes that size.
          allowFontScaling={false}
          value={form.text}
          onChangeText={form.setText}
          onSubmitEditing={() => void form.submitForm()}
          className={mergeClassNames(
            'h-[52px] border-b-2 text-center font-inter-extrabold text-[38px]',
            form.errorMessage ? 'border-danger' : 'border-primary',
          )}
          style={{ width: Math.max(MIN_TOUCH_TARGET, form.text.length * DIGIT_WIDTH) }}
        />
        <Text variant="bodyLarge" color="muted" className="pb-2">
          {describeMaxValue(form)}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={`One ${unitName} forward`}
        disabled={form.value === form.maxValue}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}
