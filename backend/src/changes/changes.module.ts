import { Global, Module } from '@nestjs/common';
import { Changes } from './changes.service';
import { Housekeeping } from './housekeeping.service';
import { RateLimits } from './rate-limits.service';

@Global()
@Module({
  providers: [Changes, RateLimits, Housekeeping],
  exports: [Changes, RateLimits],
})
export class ChangesModule {}
