import type { Milestone } from '@inkgrove/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { mergeClassNames } from '@/components/mergeClassNames';
import { ProgressBar } from '@/components/ProgressBar';

export interface MemberPosition {
  userId: string;
  handle: string;
  /** Null for a member who shares no progress. */
  percent: number | null;
}

type SharedPosition = MemberPosition & { percent: number };

interface MemberProgressTrackProps {
  positions: MemberPosition[];
  ownId: string;
  ownPercent: number;
  milestones: Milestone[];
}

/** More ticks than this would merge into a band. */
const MAX_TICK_COUNT = 16;

/** Avatars closer than this would cover each other. */
const MIN_AVATAR_GAP_PERCENT = 7;

/** Returns the user's position, and then each position whose avatar would be visible. */
function selectShownPositions(positions: MemberPosition[], ownId: string): SharedPosition[] {
  const sharedPositions = positions
    .filter((position): position is SharedPosition => position.percent !== null)
    .sort((first, second) => Number(second.userId === ownId) - Number(first.userId === ownId));
  const shownPositions: SharedPosition[] = [];
  for (const position of sharedPositions) {
    const isCovered = shownPositions.some(
      ({ percent }) => Math.abs(percent - position.percent) < MIN_AVATAR_GAP_PERCENT,
    );
    if (!isCovered) shownPositions.push(position);
  }
  return shownPositions;
}

/** The members' avatars above the user's own progress, with a tick at each milestone. */
export function MemberProgressTrack({
  positions,
  ownId,
  ownPercent,
  milestones,
}: MemberProgressTrackProps): ReactElement {
  const ticks =
    milestones.length > MAX_TICK_COUNT ? [] : milestones.filter(({ percent }) => percent < 100);

  return (
    <View aria-hidden className="gap-1.5 px-3">
      <View className="h-8">
        {selectShownPositions(positions, ownId).map(({ userId, handle, percent }) => (
          <View
            key={userId}
            className={mergeClassNames(
              'absolute bottom-0 -ml-[15px] rounded-full border-2',
              userId === ownId ? 'z-10 border-primary' : 'border-surface',
            )}
            style={{ left: `${percent}%` }}
          >
            <Avatar userId={userId} handle={handle} size={26} shape="circle" />
          </View>
        ))}
      </View>
      <View className="h-3.5 justify-center">
        <ProgressBar percent={ownPercent} label="Your progress" />
        {ticks.map(({ id, percent }) => (
          <View
            key={id}
            className="absolute h-3.5 w-0.5 bg-text-muted"
            style={{ left: `${percent}%` }}
          />
        ))}
      </View>
    </View>
  );
}
