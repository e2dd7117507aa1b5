import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LIMITS } from '#rules/limits';
import { Settings } from './settings';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function randomCode(): string {
  return String(randomInt(10 ** LIMITS.codeLength)).padStart(
    LIMITS.codeLength,
    '0',
  );
}

/**
 * Six digits are quick to guess from a plain hash, so everything derived from
 * a code is keyed, and bound to the record that it belongs to.
 */
@Injectable()
export class CodeCipher {
  private readonly sealingKey: Buffer;

  constructor(private readonly settings: Settings) {
    this.sealingKey = Buffer.from(this.hash('key', 'sealing'), 'hex');
  }

  get fingerprint(): string {
    return this.hash('key', 'fingerprint');
  }

  hash(owner: string, secret: string): string {
    return createHmac('sha256', this.settings.keys.codeKey)
      .update(`${owner}\n${secret}`)
      .digest('hex');
  }

  matches(owner: string, code: string, hash: string): boolean {
    return timingSafeEqual(
      Buffer.from(this.hash(owner, code)),
      Buffer.from(hash),
    );
  }

  seal(owner: string, code: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealingKey, nonce).setAAD(
      Buffer.from(owner),
    );
    return Buffer.concat([
      nonce,
      cipher.update(code),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  }

  open(owner: string, sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.sealingKey,
      bytes.subarray(0, NONCE_BYTES),
    )
      .setAAD(Buffer.from(owner))
      .setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }
}
