import { type AmbiguousDate, type DateOrder, parseLocalDate } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/RadioRow';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/formatDates';

const DATE_ORDER_OPTIONS: { dateOrder: DateOrder; label: string }[] = [
  { dateOrder: 'day_first', label: 'The day comes first' },
  { dateOrder: 'month_first', label: 'The month comes first' },
];

interface DateOrderGroupProps {
  ambiguousDate: AmbiguousDate;
  value: DateOrder | undefined;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderGroup({
  ambiguousDate,
  value,
  onChange,
}: DateOrderGroupProps): ReactElement {
  return (
    <ListGroup title="How are the dates written?">
      <Text color="secondary" className="pt-3">
        Line {ambiguousDate.lineNumber} says “{ambiguousDate.text}”. Your answer applies to the
        whole file.
      </Text>
      {DATE_ORDER_OPTIONS.map(({ dateOrder, label }) => (
        <RadioRow
          key={dateOrder}
          title={formatDate(parseLocalDate(ambiguousDate[dateOrder]))}
          subtitle={label}
          isSelected={value === dateOrder}
          onSelect={() => onChange(dateOrder)}
        />
      ))}
    </ListGroup>
  );
}
