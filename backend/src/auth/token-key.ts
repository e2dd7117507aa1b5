import { createSecretKey, type KeyObject } from 'node:crypto';
import type { Role } from '#rules/enums';
import type { Settings } from '../config/settings';

export interface TokenClaims {
  sub: string;
  role: Role;
  /** The session, which sign-out deletes. */
  sid: string;
}

/** Given a string, jsonwebtoken tries to parse it as a public key on every call. */
export function tokenKey(settings: Settings): KeyObject {
  return createSecretKey(Buffer.from(settings.keys.tokenSecret));
}
