import {
  type ArgumentMetadata,
  type ValidationError,
  ValidationPipe,
} from '@nestjs/common';
import type { FieldProblem } from '#rules/errors';
import { invalidInput } from './api-error';

const MAX_NESTING = 8;
const MAX_PROBLEMS = 50;

function problemsOf(
  errors: ValidationError[],
  prefix = '',
): [string, FieldProblem][] {
  return errors.flatMap(
    ({ property, constraints, children = [] }): [string, FieldProblem][] => {
      if (!constraints) return problemsOf(children, `${prefix}${property}.`);
      const problem = constraints.whitelistValidation
        ? 'not_allowed'
        : (constraints.field ?? 'invalid');
      return [[prefix + property, problem as FieldProblem]];
    },
  );
}

/** class-transformer overflows the stack on deep input, and calls whatever a `constructor` key holds. */
function isUnsafe(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    depth >= MAX_NESTING ||
    Object.hasOwn(value, 'constructor') ||
    Object.values(value).some((child) => isUnsafe(child, depth + 1))
  );
}

export function refuseUnsafeBody(body: unknown): void {
  if (Array.isArray(body) || isUnsafe(body))
    throw invalidInput({ body: 'invalid' });
}

/** The one strict pipe: unknown fields are refused, and each problem names its field. */
export class InputPipe extends ValidationPipe {
  constructor() {
    super({
      transform: true,
      whitelist: true,
      forbidNonWhitelisted: true,
      exceptionFactory: (errors) =>
        invalidInput(
          Object.fromEntries(problemsOf(errors).slice(0, MAX_PROBLEMS)),
        ),
    });
  }

  override transform(
    value: unknown,
    metadata: ArgumentMetadata,
  ): Promise<unknown> {
    if (metadata.type === 'body') refuseUnsafeBody(value);
    return super.transform(value, metadata);
  }
}
