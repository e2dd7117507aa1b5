import { type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { AuthGuard } from '@nestjs/passport';
import type { Request } from 'express';
import { ApiError } from '../http/api-error';
import type { Caller } from './caller';
import { ROUTE_ACCESS, type RouteAccess } from './route-access';

/** Global: a route is closed until it names its roles. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  constructor(private readonly reflector: Reflector) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.get<RouteAccess | undefined>(
      ROUTE_ACCESS,
      context.getHandler(),
    );
    if (access === 'public') return true;

    await super.canActivate(context);
    const request = context.switchToHttp().getRequest<Request>();
    const { role, readOnly } = request.user as Caller;
    if (!access?.roles.includes(role)) throw new ApiError('forbidden');
    if (readOnly && !access.ownAccount && request.method !== 'GET')
      throw new ApiError('forbidden');
    return true;
  }
}
