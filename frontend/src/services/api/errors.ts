import type { ApiErrorCode, FieldProblems } from '#rules/errors';

/** The server's codes, and the failures that happen on the phone. */
export type ErrorCode = ApiErrorCode | 'network' | 'timeout' | 'storage';

export interface ErrorDetails {
  code: ErrorCode;
  /** 0 when the server gave no answer. */
  status: number;
  fields?: FieldProblems;
  attemptsLeft?: number;
  requestId?: string;
}

export class ApiError extends Error implements ErrorDetails {
  readonly code: ErrorCode;
  readonly status: number;
  readonly fields?: FieldProblems;
  readonly attemptsLeft?: number;
  readonly requestId?: string;

  constructor(
    details: ErrorDetails,
    /** The whole answer, for calls that say more, such as an import's rows. */
    readonly body?: unknown,
  ) {
    super(details.code);
    this.name = 'ApiError';
    this.code = details.code;
    this.status = details.status;
    this.fields = details.fields;
    this.attemptsLeft = details.attemptsLeft;
    this.requestId = details.requestId;
  }
}

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError({ code: 'internal', status: 0 }, error);
}

const TEMPORARY: ErrorCode[] = [
  'network',
  'timeout',
  'too_often',
  'internal',
  'unavailable',
];

/** True when the same call may succeed later. */
export function isTemporary(error: ErrorDetails): boolean {
  return TEMPORARY.includes(error.code);
}
