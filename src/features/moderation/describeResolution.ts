import { type ModerationAction, type ReportTarget, SUSPENSION_DAYS } from '@inkgrove/domain';

const HIDE_RESULTS: Record<ReportTarget['type'], string> = {
  message: 'Message hidden',
  user: 'Handle reset',
  event: 'Meetup hidden',
  book: 'Book hidden',
  club: 'Club closed',
  entry: 'Book hidden',
  review: 'Review hidden',
};

export function describeResolution(
  resolution: ModerationAction['resolution'],
  target: ReportTarget,
): string {
  switch (resolution) {
    case 'hide':
      return HIDE_RESULTS[target.type];
    case 'dismiss':
      return 'Dismissed';
    case 'merge':
      return 'Books merged';
    case 'correct':
      return 'Book corrected';
    case 'suspend':
      return `Suspended for ${SUSPENSION_DAYS} days`;
  }
}
