import type { ReactElement } from 'react';

import { formatDay } from '@/lib/formatDates';
import { formatCount } from '@/lib/formatNumbers';
import { useIsOnline } from '@/lib/useIsOnline';

import type { TimelineRow } from '../timeline/buildTimelineRows';
import { MessageRow } from './MessageRow';
import { SpoilerRunRow } from './SpoilerRunRow';
import { TimelineDivider } from './TimelineDivider';

function GapDivider(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <TimelineDivider
      label={isOnline ? 'Loading newer messages…' : 'Newer messages load when you reconnect'}
    />
  );
}

export function renderTimelineRow({ item: row }: { item: TimelineRow }): ReactElement {
  switch (row.type) {
    case 'message':
      return <MessageRow {...row.data} />;
    case 'day':
      return <TimelineDivider label={formatDay(row.time)} />;
    case 'unread': {
      const { count } = row.divider;
      const label = count === null ? 'New messages' : formatCount(count, 'new message');
      return <TimelineDivider label={label} isEmphasized />;
    }
    case 'spoilerRun':
      return <SpoilerRunRow messages={row.messages} />;
    case 'gap':
      return <GapDivider />;
  }
}
