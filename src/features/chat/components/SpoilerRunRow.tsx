import { END_PERCENT, getSafePercent, type Message } from '@inkgrove/domain';
import type { ReactElement } from 'react';

import { PressableScale } from '@/components/PressableScale';
import { formatCount } from '@/lib/formatNumbers';

import { useTimelineContext } from '../hooks/useTimelineContext';
import { SpoilerCover } from './SpoilerCover';

export function SpoilerRunRow({ messages }: { messages: Message[] }): ReactElement {
  const { expandRun } = useTimelineContext();
  const title = `${formatCount(messages.length, 'message')} from further on`;
  const firstPercent = Math.min(...messages.map((message) => getSafePercent(message) ?? 0));
  const range =
    firstPercent === END_PERCENT ? 'For readers who finished' : `From ${firstPercent}% on`;
  const detail = `${range}. Tap to list them.`;
  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={detail}
      pressedScale={0.985}
      className="mx-5 mt-3 self-center"
      onPress={() => expandRun(messages)}
    >
      <SpoilerCover title={title} detail={detail} className="rounded-field bg-surface" />
    </PressableScale>
  );
}
