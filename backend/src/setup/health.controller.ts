import { Controller, Get } from '@nestjs/common';
import { Public } from '../access/route-access';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { sql } from '../database/sql';
import { HealthDto } from './health.dto';

@Controller('health')
export class HealthController {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  @Public('Answers 200 when the database does')
  @Get()
  async check(): Promise<HealthDto> {
    await this.db.rows(sql`SELECT id FROM Installation`);
    return { status: 'ok', mode: this.settings.mode };
  }
}
