import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import type { Caller } from '../access/caller';
import { Settings } from '../config/settings';
import { LiveSessions } from './live-sessions.service';
import { type TokenClaims, tokenKey } from './token-key';

@Injectable()
export class TokenStrategy extends PassportStrategy(Strategy) {
  constructor(
    settings: Settings,
    private readonly sessions: LiveSessions,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // passport-jwt hands it to jsonwebtoken, which takes a KeyObject.
      secretOrKey: tokenKey(settings) as unknown as Buffer,
      algorithms: ['HS256'],
      // The session's expiry is checked instead, by the server's one clock.
      ignoreExpiration: true,
    });
  }

  async validate({ sub, sid, role }: TokenClaims): Promise<Caller | undefined> {
    const session = await this.sessions.find(sid);
    return session?.role === role
      ? { ...session, id: sub, readOnly: session.readOnly === 1 }
      : undefined;
  }
}
