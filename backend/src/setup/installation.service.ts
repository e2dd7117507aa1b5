import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CodeCipher } from '../config/code-cipher';
import { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { TRIAL_KEYS_FILE } from '../config/trial-keys';
import { Database, type Transaction } from '../database/database';
import { UsersService } from '../directory/users.service';
import type { Installation } from '../generated/mysql/client';
import { StartingRecords } from './starting-records';

/** Ties a database to its mode and code key on the first start, and checks both on every later one. */
@Injectable()
export class InstallationService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly cipher: CodeCipher,
    private readonly startingRecords: StartingRecords,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): Promise<void> {
    const { mode } = this.settings;
    return this.db.transaction(async (tx) => {
      if (
        await this.db.insertNew(tx, 'Installation', [
          { id: 1, mode, codeKeyFingerprint: this.cipher.fingerprint },
        ])
      ) {
        await this.startingRecords.addFodderTypes(tx);
        if (mode === 'trial') await this.startingRecords.addSamples(tx);
      }
      this.refuseMismatch(await tx.installation.findFirstOrThrow());
      await this.ensureAdmin(tx);
    });
  }

  private refuseMismatch(stored: Installation): void {
    const { mode } = this.settings;
    if (stored.mode !== mode) {
      throw new SetupError(
        `This database was made in ${stored.mode} mode, and the server is in ${mode} mode. Start it in ${stored.mode} mode (see NODE_ENV), or point DATA_DIR or DATABASE_URL at an empty database.`,
      );
    }
    if (stored.codeKeyFingerprint !== this.cipher.fingerprint) {
      const remedy =
        mode === 'production'
          ? 'Set CODE_KEY to the key'
          : `Put back, in DATA_DIR, the ${TRIAL_KEYS_FILE}`;
      throw new SetupError(
        `The code key is not this database's, so no delivery code would work. ${remedy} that it was first started with.`,
      );
    }
  }

  private async ensureAdmin(tx: Transaction): Promise<void> {
    const { adminPhone: phone, mode } = this.settings;
    if (phone && !(await tx.user.count({ where: { phone } })))
      await this.users.create(tx, {
        phone,
        name: 'Administrator',
        role: 'admin',
      });
    if (
      mode === 'production' &&
      !(await tx.user.count({ where: { role: 'admin', active: true } }))
    ) {
      throw new SetupError(
        'Production needs a first admin: set ADMIN_PHONE to their mobile number.',
      );
    }
  }
}
