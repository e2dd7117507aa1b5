/** Why one field was refused. The app words each beside the field. */
export type FieldProblem =
  | 'required'
  | 'invalid'
  | 'not_allowed'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_large'
  | 'not_a_number'
  | 'not_positive'
  | 'too_many_decimals'
  | 'not_whole'
  | 'invalid_phone'
  | 'invalid_date'
  | 'in_the_past'
  | 'in_the_future'
  | 'before_start'
  | 'range_too_long'
  | 'weekday_required'
  | 'no_dates'
  | 'not_found'
  | 'inactive'
  | 'wrong_role'
  | 'taken'
  | 'ambiguous'
  | 'not_an_image';

export type FieldProblems<Field extends string = string> = Partial<
  Record<Field, FieldProblem>
>;

/** Every error code of the API, with its HTTP status and English message. */
export const API_ERRORS = {
  invalid_input: [400, 'Some of the input is not valid'],
  unauthorized: [401, 'Sign in again'],
  wrong_sign_in_code: [401, 'The sign-in code is wrong or has expired'],
  forbidden: [403, 'You may not do this'],
  not_found: [404, 'No such record'],
  not_registered: [404, 'Account not registered; contact your supervisor'],
  illegal_transition: [409, 'The record is not in a state that allows this'],
  stale_version: [409, 'The request was edited after you opened it'],
  all_dates_passed: [
    409,
    'Every delivery date has passed, so the request can only be rejected',
  ],
  not_today: [409, 'A delivery can only be started on its own day'],
  vehicle_required: [409, 'Choose a vehicle for the day first'],
  photos_required: [
    409,
    'The fodder photo and the bill photo are both needed first',
  ],
  in_use: [409, 'Open work or an active record still depends on this'],
  idempotency_conflict: [
    409,
    'This Idempotency-Key was used for a different call',
  ],
  too_large: [413, 'The file or body is too large'],
  wrong_code: [422, 'The delivery code is wrong'],
  locked: [423, 'The delivery is locked until the supervisor resets it'],
  too_often: [429, 'Too many tries; wait and try again'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The service is unavailable; try again shortly'],
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;
