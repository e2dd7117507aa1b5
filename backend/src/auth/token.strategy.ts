import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Caller } from '../access/caller';
import { Clock } from '../config/clock';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { type TokenClaims, tokenKey } from './token-key';

@Injectable()
export class TokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // passport-jwt hands it to jsonwebtoken, which takes a KeyObject.
      secretOrKey: tokenKey(settings) as unknown as Buffer,
      algorithms: ['HS256'],
      // The session's expiry is checked below, by the server's one clock.
      ignoreExpiration: true,
    });
  }

  async validate({ sub, sid, role }: TokenClaims): Promise<Caller | undefined> {
    const user = await this.db.firstRow<
      Pick<Caller, 'role' | 'language' | 'shedId'> & { readOnly: number }
    >(sql`
      SELECT u.role, u.language, u.shedId, u.readOnly
      FROM Session s JOIN User u ON u.id = s.userId
      WHERE s.id = ${sid} AND s.expiresAt > ${this.clock.now()} AND u.active = 1`);
    return user?.role === role
      ? { ...user, id: sub, sessionId: sid, readOnly: user.readOnly === 1 }
      : undefined;
  }
}
