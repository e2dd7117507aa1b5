import { Module } from '@nestjs/common';
import { JwtModule } from '@nestjs/jwt';
import { Settings } from '../config/settings';
import { DirectoryModule } from '../directory/directory.module';
import { AuthController } from './auth.controller';
import { AuthService } from './auth.service';
import { LiveSessions } from './live-sessions.service';
import { SignInCodes } from './sign-in-codes.service';
import { smsGatewayProvider } from './sms.gateway';
import { tokenKey } from './token-key';
import { TokenStrategy } from './token.strategy';

@Module({
  imports: [
    DirectoryModule,
    JwtModule.registerAsync({
      useFactory: (settings: Settings) => ({ secret: tokenKey(settings) }),
      inject: [Settings],
    }),
  ],
  controllers: [AuthController],
  providers: [
    AuthService,
    LiveSessions,
    SignInCodes,
    TokenStrategy,
    smsGatewayProvider,
  ],
})
export class AuthModule {}
