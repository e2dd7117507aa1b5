import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { Injectable } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { normalizePhone } from '#rules/phones';
import { SetupError } from './setup-error';
import { type Keys, trialKeys } from './trial-keys';

export type Mode = 'trial' | 'production' | 'demo';

const MIN_KEY_LENGTH = 32;
const LOG_LEVELS = ['info', 'warn', 'error'];

/** Where the data is, which is all that a backup needs to know. */
export function dataDirOf(config: ConfigService): string {
  return resolve(config.get<string>('DATA_DIR')?.trim() || 'data');
}

@Injectable()
export class Settings {
  readonly mode: Mode;
  readonly host: string;
  readonly port: number;
  readonly dataDir: string;
  readonly logLevel: string;
  /** How many proxies stand in front, whose X-Forwarded-For is believed. */
  readonly proxies: number;
  /** Unset means the embedded SQLite file. */
  readonly databaseUrl?: string;
  readonly adminPhone?: string;
  /** Set in production alone: a trial sends no SMS. */
  readonly smsGateway?: { url: string; token?: string };
  readonly keys: Keys;

  constructor(private readonly config: ConfigService) {
    const localMode = this.read('DEMO') === 'true' ? 'demo' : 'trial';
    this.mode =
      this.read('NODE_ENV') === 'production' ? 'production' : localMode;
    this.host = this.read('HOST') ?? '127.0.0.1';
    this.port = this.readWhole('PORT', 3000, 65_535);
    this.proxies = this.readWhole('TRUST_PROXY', 0, 10);
    this.dataDir = dataDirOf(config);
    this.logLevel = this.readLogLevel();
    this.databaseUrl = this.readUrl('DATABASE_URL', ['mysql:']);
    this.adminPhone = this.readAdminPhone();

    mkdirSync(this.dataDir, { recursive: true, mode: 0o700 });
    if (this.mode === 'production') {
      this.keys = this.readKeys();
      this.smsGateway = this.readSmsGateway();
    } else {
      this.keys = trialKeys(this.dataDir);
    }
  }

  private read(name: string): string | undefined {
    return this.config.get<string>(name)?.trim() || undefined;
  }

  private readWhole(name: string, fallback: number, max: number): number {
    const value = Number(this.read(name) ?? fallback);
    if (!Number.isInteger(value) || value < 0 || value > max)
      throw new SetupError(`${name} must be a whole number from 0 to ${max}.`);
    return value;
  }

  private readLogLevel(): string {
    // In a trial, a line for every poll would bury the sign-in codes.
    const level =
      this.read('LOG_LEVEL') ?? (this.mode === 'production' ? 'info' : 'warn');
    if (!LOG_LEVELS.includes(level))
      throw new SetupError(
        `LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`,
      );
    return level;
  }

  private readUrl(name: string, protocols: string[]): string | undefined {
    const url = this.read(name);
    if (url && !protocols.includes(URL.parse(url)?.protocol ?? '')) {
      throw new SetupError(
        `${name} must be an address that starts with ${protocols.join('// or ')}//.`,
      );
    }
    return url;
  }

  private readAdminPhone(): string | undefined {
    const typed = this.read('ADMIN_PHONE');
    const phone = typed && normalizePhone(typed);
    if (phone === null)
      throw new SetupError('ADMIN_PHONE must be an Indian mobile number.');
    return phone;
  }

  private readKeys(): Keys {
    const tokenSecret = this.read('TOKEN_SECRET') ?? '';
    const codeKey = this.read('CODE_KEY') ?? '';
    if (
      Math.min(tokenSecret.length, codeKey.length) < MIN_KEY_LENGTH ||
      tokenSecret === codeKey
    ) {
      throw new SetupError(
        `Production needs TOKEN_SECRET and CODE_KEY: two different values of ${MIN_KEY_LENGTH} characters or more. Make each with: openssl rand -hex 32`,
      );
    }
    return { tokenSecret, codeKey };
  }

  private readSmsGateway(): { url: string; token?: string } {
    const url = this.readUrl('SMS_GATEWAY_URL', ['https:', 'http:']);
    if (!url)
      throw new SetupError(
        'Production needs SMS_GATEWAY_URL, the address of your SMS gateway.',
      );
    return { url, token: this.read('SMS_GATEWAY_TOKEN') };
  }
}
