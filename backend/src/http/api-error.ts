import {
  API_ERRORS,
  type ApiErrorCode,
  type FieldProblems,
} from '#rules/errors';

/** A refusal. `details` joins `code` and `message` in the response body. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ApiErrorCode,
    readonly details: Record<string, unknown> = {},
    message: string = API_ERRORS[code][1],
  ) {
    super(message);
    this.status = API_ERRORS[code][0];
  }
}

export function invalidInput(fields: FieldProblems): ApiError {
  const causes = Object.entries(fields).map(
    ([field, problem]) => `${field}: ${problem?.replaceAll('_', ' ')}`,
  );
  return new ApiError('invalid_input', { fields }, causes.join('; '));
}

/** Throws a 400 if any field has a problem. */
export function refuseProblems(problems: FieldProblems): void {
  const found = Object.entries(problems).filter(([, problem]) => problem);
  if (found.length > 0) throw invalidInput(Object.fromEntries(found));
}

/** The record, or a 404. */
export function found<Found>(record: Found | null | undefined): Found {
  if (record === null || record === undefined) throw new ApiError('not_found');
  return record;
}
