import { type DynamicModule, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { Clock } from './clock';
import { CodeCipher } from './code-cipher';
import { Log } from './log';
import { Settings } from './settings';

export type Environment = Record<string, string>;

@Module({})
export class SettingsModule {
  /** `overrides` win over the process's environment, which wins over `.env`. */
  static with(overrides: Environment): DynamicModule {
    const providers = [Settings, Clock, Log, CodeCipher];
    return {
      module: SettingsModule,
      global: true,
      imports: [ConfigModule.forRoot({ load: [() => overrides] })],
      providers,
      exports: providers,
    };
  }
}
