import { startReread } from '@inkgrove/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { describeReadingDates } from '@/features/reading-list/describeEntry';
import { useUndoableEdit } from '@/features/reading-list/hooks/useUndoableEdit';

import type { EntrySectionProps } from '../EntrySectionProps';

export function FinishedCard({ entry, onOpenSheet }: EntrySectionProps): ReactElement {
  const editWithUndo = useUndoableEdit();
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="overline" color="muted" className="shrink">
          You read this
        </Text>
        <Text variant="label" color="primary">
          {entry.percent}%
        </Text>
      </View>
      <Text variant="headline">{describeReadingDates(entry)}</Text>
      <ProgressBar percent={entry.percent} label="Reading progress" />
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        <Button
          label="Edit dates"
          icon={Calendar}
          variant="outline"
          size="small"
          onPress={() => onOpenSheet('dates')}
        />
        <Button
          label="Read again"
          icon={RotateCcw}
          variant="outline"
          size="small"
          onPress={() => void editWithUndo(entry, startReread, 'Started again')}
        />
      </View>
    </Card>
  );
}
