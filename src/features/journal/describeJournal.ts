import {
  type DayRecord,
  type JournalNote,
  MINUTES_PER_HOUR,
  NO_BREAK_SPACE,
  type ReadingPosition,
} from '@inkgrove/domain';

import { formatNumber } from '@/lib/formatNumbers';

export const NOTE_KIND_LABELS: Record<JournalNote['kind'], string> = {
  note: 'Note',
  quote: 'Quote',
};

/** "45 min", "3 h", "3 h 05". */
export function formatMinutes(minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  const minuteParts = minutes === 0 ? [] : [String(minutes).padStart(2, '0')];
  const parts = hours === 0 ? [minutes, 'min'] : [formatNumber(hours), 'h', ...minuteParts];
  return parts.join(NO_BREAK_SPACE);
}

export function describeRange({ unit, start, end }: DayRecord, position: ReadingPosition): string {
  switch (unit) {
    case 'pages':
      return `Pages ${start}–${end}`;
    case 'percent':
      return `${start}–${end}%`;
    case 'minutes':
      return position.unit === 'minutes'
        ? `Audio · ${formatMinutes(end)} of ${formatMinutes(position.total)}`
        : `Audio · to ${formatMinutes(end)}`;
  }
}

export function describeAmount({ unit, amount }: DayRecord): string {
  if (unit === 'minutes') {
    return `+${formatMinutes(amount)}`;
  }
  return `+${formatNumber(amount)}${unit === 'percent' ? '%' : ''}`;
}

export function describeNote({ kind, page }: JournalNote): string {
  return page === null ? NOTE_KIND_LABELS[kind] : `${NOTE_KIND_LABELS[kind]} · page ${page}`;
}
