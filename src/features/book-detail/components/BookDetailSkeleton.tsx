import type { ReactElement } from 'react';

import { getCoverFrame } from '@/components/getCoverFrame';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonGroup } from '@/components/SkeletonGroup';

import { HERO_COVER_WIDTH } from './BookHero';

export function BookDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the book" className="items-center gap-3">
      <Skeleton style={getCoverFrame(HERO_COVER_WIDTH)} />
      <Skeleton className="mt-1 h-6 w-1/2" />
      <Skeleton className="h-4 w-2/3" />
      <Skeleton className="mt-1 h-12 w-full rounded-field bg-surface" />
      <Skeleton className="h-44 w-full rounded-card bg-surface" />
    </SkeletonGroup>
  );
}
