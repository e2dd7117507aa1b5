import type { FieldProblem } from '#rules/errors';
import { LIMITS } from '#rules/limits';
import type { ErrorCode } from '@/services/api/errors';

export const errors = {
  api: {
    network: 'Could not reach the server. Check your signal and try again.',
    timeout: 'The server is taking too long. Check your signal and try again.',
    storage:
      'This could not be saved on the phone. Free some space and try again.',
    invalid_input: 'Some details are not right. Correct them and try again.',
    unauthorized: 'You have been signed out. Sign in again.',
    wrong_sign_in_code:
      'This code is wrong or too old. Check the SMS, or ask for a new code.',
    forbidden: 'Your account is not allowed to do this.',
    not_found: 'This could not be found.',
    not_registered: 'Account not registered; contact your supervisor',
    illegal_transition:
      'Its status has changed, so this can no longer be done.',
    stale_version:
      'The shed edited this request after you opened it. Read it again before you decide.',
    all_dates_passed:
      'Every delivery date has passed, so this request can only be rejected.',
    not_today: 'A delivery can only be started on its own day.',
    vehicle_required: 'Choose a vehicle first.',
    photos_required: 'Take the fodder photo and the bill photo first.',
    in_use:
      'Open work or an active record still depends on this. Finish or move that first.',
    idempotency_conflict:
      'This was already sent with different details. Check what was saved.',
    too_large: `This is too large to send. A photo can be up to ${LIMITS.photoBytes / 2 ** 20} MB.`,
    wrong_code: 'Wrong code. Ask the shed to read it out again.',
    locked: `Locked after ${LIMITS.codeAttempts} wrong codes. Ask the supervisor to reset it.`,
    too_often: 'Too many tries. Wait a while and try again.',
    internal:
      'Something went wrong. Try again, and report a bug if it keeps happening.',
    unavailable: 'The service is not available now. Try again shortly.',
  } satisfies Record<ErrorCode, string>,
  field: {
    required: 'This is required',
    invalid: 'This is not valid',
    not_allowed: 'This is not allowed here',
    too_short: 'Too short: write a little more',
    too_long: 'Too long: make it shorter',
    too_small: 'This number is too small',
    too_large: 'This number is too large',
    not_a_number: 'Enter a number, such as 50 or 2.5',
    not_positive: 'Enter a number above 0',
    too_many_decimals: 'Use at most 3 digits after the point',
    not_whole: 'Enter a whole number',
    invalid_phone: 'Enter a 10-digit mobile number',
    invalid_date: 'Choose a date',
    in_the_past: 'Choose today or a later date',
    in_the_future: 'This cannot be in the future',
    before_start: 'The end date cannot be before the start date',
    range_too_long: `The end date must be within ${LIMITS.requestSpanDays} days of the start date`,
    weekday_required: 'Choose at least one weekday',
    no_dates: 'No delivery dates in this range',
    not_found: 'This was not found; choose another',
    inactive: 'This is no longer in use; choose another',
    wrong_role: 'This person has a different role',
    taken: 'This is already in use',
    ambiguous: 'More than one record matches this',
    not_an_image: 'Choose a JPEG, PNG or WebP picture',
  } satisfies Record<FieldProblem, string>,
  limit: {
    too_short: 'Write at least {{limit, number}} characters',
    too_long: 'Use at most {{limit, number}} characters',
    too_small: 'Enter {{limit, number}} or more',
    too_large: 'Enter {{limit, number}} or less',
  },
};
