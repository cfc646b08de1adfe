import type { ReadingDates } from '@inkgrove/domain';
import BookCheck from 'lucide-react-native/icons/book-check';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconText } from '@/components/IconText';
import { Text } from '@/components/Text';
import { describeReadingDates } from '@/features/reading-list/describeEntry';

export function PreviousReadsCard({ reads }: { reads: ReadingDates[] }): ReactElement | null {
  if (reads.length === 0) {
    return null;
  }
  return (
    <Card className="gap-2">
      <Text variant="overline" color="muted">
        Earlier reads
      </Text>
      {reads.map((dates, index) => (
        <IconText key={index} icon={BookCheck} color="secondary">
          {describeReadingDates(dates)}
        </IconText>
      ))}
    </Card>
  );
}
