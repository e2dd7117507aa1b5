import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DAY_MS } from '#rules/days';
import type { Caller } from '../access/caller';
import { Changes } from '../changes/changes.service';
import { Clock } from '../config/clock';
import { Database } from '../database/database';
import { newId } from '../database/ids';
import { UsersService } from '../directory/users.service';
import type { User } from '../generated/mysql/client';
import type { ProfileChanges, ProfileDto, SessionDto } from './dto/auth.dto';
import type { TokenClaims } from './token-key';

const SESSION_LIFETIME_MS = 30 * DAY_MS;

const inSeconds = (instant: Date): number =>
  Math.floor(instant.getTime() / 1000);

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly changes: Changes,
    private readonly clock: Clock,
    private readonly jwt: JwtService,
    private readonly users: UsersService,
  ) {}

  async openSession(user: Pick<User, 'id' | 'role'>): Promise<SessionDto> {
    const session = {
      id: newId(),
      userId: user.id,
      expiresAt: this.clock.after(SESSION_LIFETIME_MS),
    };
    await this.db.transaction((tx) => tx.session.create({ data: session }));
    const claims: TokenClaims = {
      sub: user.id,
      role: user.role,
      sid: session.id,
    };
    const token = this.jwt.sign({
      ...claims,
      iat: inSeconds(this.clock.now()),
      exp: inSeconds(session.expiresAt),
    });
    return { token, user: await this.profile(user.id) };
  }

  async signOut(caller: Caller): Promise<void> {
    await this.changes.commit(caller, async (tx) => {
      await tx.session.deleteMany({ where: { id: caller.sessionId } });
      // The phone may pass to somebody else.
      await tx.user.update({
        where: { id: caller.id },
        data: { pushToken: null },
      });
      return caller.id;
    });
  }

  async profile(id: string): Promise<ProfileDto> {
    const { pushToken } = await this.db.client.user.findUniqueOrThrow({
      where: { id },
      select: { pushToken: true },
    });
    return { ...(await this.users.get(id)), pushToken };
  }

  async changeProfile(
    { id }: Caller,
    data: ProfileChanges,
  ): Promise<ProfileDto> {
    await this.db.transaction((tx) => tx.user.update({ where: { id }, data }));
    return this.profile(id);
  }
}
