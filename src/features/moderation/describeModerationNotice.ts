import {
  type Notification,
  type ReportTarget,
  type RuleViolationReason,
  truncateText,
} from '@inkgrove/domain';

const MAX_SUBJECT_LENGTH = 40;

const SUBJECTS: Record<ReportTarget['type'], { noun: string; titlePrefix: string }> = {
  message: { noun: 'your message', titlePrefix: 'in ' },
  user: { noun: 'your handle', titlePrefix: '' },
  event: { noun: 'your meetup', titlePrefix: '' },
  book: { noun: 'your book', titlePrefix: '' },
  club: { noun: 'your club', titlePrefix: '' },
  entry: { noun: 'your book', titlePrefix: '' },
  review: { noun: 'your review', titlePrefix: 'of ' },
};

/** Each quotes a heading of the community rules. */
const RULE_SENTENCES: Record<RuleViolationReason, string> = {
  spam: 'Rule: “Stay with the books”, no ads or scams.',
  abuse: 'Rule: “Be kind”, no bullying or hate.',
  unsafe: 'Rule: “Keep it safe”.',
  other: 'It breaks the community rules.',
};

function describeSubject({ moderationNotice, subjectTitle }: Notification): string {
  const { noun, titlePrefix } = SUBJECTS[moderationNotice?.targetType ?? 'message'];
  return subjectTitle === null
    ? noun
    : `${noun} ${titlePrefix}“${truncateText(subjectTitle, MAX_SUBJECT_LENGTH)}”`;
}

/** Describes a `content_…` notification, which opens the rules and the contact address. */
export function describeModerationNotice(notification: Notification): {
  title: string;
  body: string;
} {
  const { type, moderationNotice } = notification;
  const subject = describeSubject(notification);
  if (type === 'content_restored') {
    return { title: `A moderator restored ${subject}`, body: 'Other readers can see it again' };
  }
  if (type === 'content_under_review') {
    return {
      title: `Reports hid ${subject}`,
      body: 'A moderator will check it. Tap for the rules and how to write to us.',
    };
  }
  const verb = moderationNotice?.targetType === 'user' ? 'reset' : 'hid';
  return {
    title: `A moderator ${verb} ${subject}`,
    body: `${RULE_SENTENCES[moderationNotice?.violation ?? 'other']} Tap to write to a moderator.`,
  };
}
