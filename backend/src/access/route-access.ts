import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiOperation } from '@nestjs/swagger';
import { type Role, ROLES } from '#rules/enums';

export const ROUTE_ACCESS = 'routeAccess';

export type RouteAccess =
  'public' | { roles: readonly Role[]; ownAccount: boolean };

function describeRoute(summary: string, access: RouteAccess): MethodDecorator {
  const described = [SetMetadata(ROUTE_ACCESS, access)];
  return access === 'public'
    ? applyDecorators(...described, ApiOperation({ summary }))
    : applyDecorators(
        ...described,
        ApiBearerAuth(),
        ApiOperation({
          summary,
          description: `For: ${access.roles.join(', ')}`,
        }),
      );
}

/** Opens a route to these roles. A read-only admin may only GET. */
export function For(roles: readonly Role[], summary: string): MethodDecorator {
  return describeRoute(summary, { roles, ownAccount: false });
}

/** For what a user does to their own account, inbox or reports, read-only or not. */
export function ForOwnAccount(summary: string): MethodDecorator {
  return describeRoute(summary, { roles: ROLES, ownAccount: true });
}

export function Public(summary: string): MethodDecorator {
  return describeRoute(summary, 'public');
}
