import { z } from 'zod';

export const ERROR_REASONS = [
  'unknown',
  'unreachable',
  'unauthenticated',
  'invalid_request',
  'invalid_document',
  'permission_denied',
  'rate_limited',
  'storage_full',
  'contains_slur',
  'contains_invitation',

  'account_deleted',
  'account_not_linked',
  'account_already_linked',
  'account_suspended',
  'user_not_found',
  'code_incorrect',
  'code_expired',
  'code_attempt_limit',
  'code_resend_too_soon',
  'code_daily_limit',
  'code_daily_network_limit',
  'code_network_limit',
  'mail_send_failed',
  'mail_hourly_limit',
  'handle_taken',
  'handle_change_too_soon',

  'book_not_found',
  'book_already_listed',
  'book_edit_limit',
  'book_in_use',
  'book_needs_moderator',
  'custom_book_limit',
  'entry_cover_limit',
  'journal_full',
  'journal_incomplete',
  'list_full',
  'read_limit',
  'tag_limit',

  'room_not_found',
  'room_limit',
  'joined_room_limit',
  'not_room_member',
  'message_not_found',

  'event_not_found',
  'event_full',
  'event_cancelled',
  'event_ended',
  'event_not_started',
  'event_start_in_past',
  'event_limit',
  'capacity_below_attendance',
  'not_event_host',
  'host_cannot_join',
  'attendance_not_found',
  'attendee_removed',
  'waitlist_full',
  'check_in_closed',

  'club_not_found',
  'not_club_owner',
  'club_full',
  'club_limit',
  'new_club_limit',
  'club_owner_cannot_leave',
  'club_book_changed',
  'club_history_full',
  'poll_in_progress',
  'poll_closing_time',
  'poll_closed',
  'poll_full',
  'invitation_not_found',
  'invitation_attempt_limit',
  'join_request_limit',
  'join_request_not_found',

  'block_limit',
  'follow_request_not_found',
  'review_not_found',
  'book_not_finished',
  'not_moderator',
  'report_duplicate',
  'report_own_content',
  'report_limit',
  'report_target_not_found',
  'report_already_resolved',
  'report_about_moderator',
] as const;

export type ErrorReason = (typeof ERROR_REASONS)[number];

/** The `details` of an HttpsError thrown by a callable. */
export const errorDetailsSchema = z.object({ reason: z.enum(ERROR_REASONS) });

/** An expected failure on the device. `message` is technical; `reason` selects the reader's text. */
export class AppError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.reason = reason;
  }
}
