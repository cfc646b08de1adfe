import type { ReportReason, ReportTarget } from '@inkgrove/domain';

export const REPORT_REASON_LABELS: Record<ReportReason, { title: string; subtitle: string }> = {
  wrong_detail: { title: 'Wrong detail', subtitle: 'The title, author, year, series or cover' },
  duplicate: { title: 'Duplicate', subtitle: 'The same book is listed twice' },
  spam: { title: 'Spam', subtitle: 'Ads, scams or repeated posts' },
  abuse: { title: 'Abuse', subtitle: 'Bullying, hate or harassment' },
  unsafe: { title: 'Unsafe', subtitle: 'Sexual content, threats or someone at risk' },
  other: { title: 'Other', subtitle: 'Anything else that breaks the rules' },
};

export const REPORT_TARGET_LABELS: Record<ReportTarget['type'], string> = {
  message: 'message',
  user: 'reader',
  event: 'meetup',
  book: 'book',
  club: 'club',
  entry: 'book',
  review: 'review',
};
