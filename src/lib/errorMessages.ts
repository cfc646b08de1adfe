import {
  CODE_RESEND_INTERVAL_SECONDS,
  type ErrorReason,
  MAX_BLOCKED_USERS,
  MAX_CODE_ATTEMPTS,
  MAX_CODES_PER_EMAIL_PER_DAY,
  MAX_CODES_PER_NETWORK_PER_HOUR,
  MAX_BOOK_EDITS_PER_DAY,
  MAX_CUSTOM_BOOKS_PER_DAY,
  MAX_ENTRY_COVERS_PER_DAY,
  MAX_EVENTS_PER_DAY,
  MAX_JOINED_ROOMS,
  MAX_LIST_ENTRIES,
  MAX_NEW_ROOMS_PER_DAY,
  MAX_PREVIOUS_READS,
  MAX_REPORTS_PER_DAY,
  MAX_WAITLIST_LENGTH,
} from '@inkgrove/domain';

import { formatNumber } from './formatNumbers';
import { getErrorReason } from './getErrorReason';

export const ERROR_MESSAGES: Record<ErrorReason, string> = {
  unknown: 'Something went wrong on our side.',
  unreachable: 'Inkgrove can’t be reached. Check your connection.',
  unauthenticated: 'Your sign-in has expired. Sign in again to carry on.',
  invalid_request: 'Something in that wasn’t accepted. Check what you entered.',
  invalid_document: 'This can’t be shown. Updating Inkgrove may fix it.',
  permission_denied: 'That isn’t available to you.',
  rate_limited: 'That was a lot at once. Wait a minute first.',
  storage_full: 'Your phone is out of storage, so this wasn’t saved. Free some space first.',
  contains_slur: 'That includes a word our community rules don’t allow.',

  account_deleted: 'This account has been deleted.',
  account_not_linked: 'Link an account to do this.',
  account_already_linked: 'This account is already linked to an e-mail address.',
  account_suspended: 'You can’t post while your account is suspended.',
  user_not_found: 'This reader was not found.',
  code_incorrect: 'That code isn’t right. Check the latest e-mail.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempt_limit: `That was ${MAX_CODE_ATTEMPTS} wrong tries. Ask for a new code.`,
  code_resend_too_soon: `We just sent a code. You can ask for one every ${CODE_RESEND_INTERVAL_SECONDS} seconds.`,
  code_daily_limit: `This address has had its ${MAX_CODES_PER_EMAIL_PER_DAY} codes for the day. Try again tomorrow.`,
  code_network_limit: `This network has asked for ${MAX_CODES_PER_NETWORK_PER_HOUR} codes in an hour. Try later, or on another network.`,
  mail_send_failed: 'We couldn’t send the e-mail.',
  mail_hourly_limit: 'We can’t send more codes right now. Try again in an hour.',
  handle_taken: 'That handle is taken.',
  handle_change_too_soon: 'You can change your handle once a week.',

  book_not_found: 'This book was not found.',
  book_edit_limit: `You can edit your books ${MAX_BOOK_EDITS_PER_DAY} times a day. Try again tomorrow.`,
  book_in_use: 'This book is in use on other lists, in its room or for a meetup, so it stays.',
  book_needs_moderator: 'This change needs a moderator. Report a wrong detail to ask for it.',
  entry_cover_limit: `You can set ${MAX_ENTRY_COVERS_PER_DAY} covers a day. Try again tomorrow.`,
  custom_book_limit: `You can add ${MAX_CUSTOM_BOOKS_PER_DAY} books of your own a day. Try again tomorrow.`,
  list_full: `Your list is full. It holds up to ${formatNumber(MAX_LIST_ENTRIES)} books.`,
  read_limit: `A book keeps up to ${MAX_PREVIOUS_READS} earlier reads. Delete one to read it again.`,

  room_not_found: 'This room was not found.',
  room_limit: `You can open ${MAX_NEW_ROOMS_PER_DAY} new rooms a day. Try again tomorrow.`,
  joined_room_limit: `You can be in up to ${MAX_JOINED_ROOMS} rooms. Leave one to join another.`,
  message_not_found: 'That message isn’t available.',
  not_room_member: 'Join the room to send messages.',

  event_not_found: 'This meetup was not found.',
  event_full: 'This meetup is full.',
  event_cancelled: 'This meetup was cancelled.',
  event_ended: 'This meetup has ended.',
  event_not_started: 'This meetup hasn’t started yet. You can cancel it instead.',
  event_start_in_past: 'The start time must be in the future.',
  event_limit: `You can create ${MAX_EVENTS_PER_DAY} meetups a day. Try again tomorrow.`,
  capacity_below_attendance: 'Capacity can’t be lower than the number of readers going.',
  not_event_host: 'Only the host can do this.',
  host_cannot_join: 'You’re hosting, so you don’t need a seat.',
  attendance_not_found: 'This reader is no longer going.',
  attendee_removed: 'The host removed you from this meetup, so you can’t rejoin it.',
  waitlist_full: `The waitlist is full. It holds ${MAX_WAITLIST_LENGTH} readers.`,
  check_in_closed: 'Check-in opens 30 minutes before the start and closes 24 hours after the end.',

  follow_request_not_found: 'This request was withdrawn.',
  block_limit: `You can block up to ${formatNumber(MAX_BLOCKED_USERS)} readers. Unblock one first.`,
  not_moderator: 'Only moderators can do this.',
  report_duplicate: 'You’ve already reported this. A moderator will review it.',
  report_own_content: 'You can’t report yourself.',
  report_limit: `You can send ${MAX_REPORTS_PER_DAY} reports a day. Try again tomorrow.`,
  report_target_not_found: 'This is no longer here, so there is nothing to report.',
  report_already_resolved: 'Another moderator has already handled this.',
  report_about_moderator: 'Another moderator has to review reports about you.',
};

/** Returns the reader's text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorReason(error)];
}
