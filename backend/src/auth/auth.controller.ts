import {
  Body,
  Controller,
  Get,
  HttpCode,
  Ip,
  Patch,
  Post,
} from '@nestjs/common';
import { type Caller, CurrentCaller } from '../access/caller';
import { ForOwnAccount, Public } from '../access/route-access';
import { AuthService } from './auth.service';
import {
  CodeSentDto,
  ProfileChanges,
  ProfileDto,
  RequestCodeBody,
  SessionDto,
  SignInBody,
} from './dto/auth.dto';
import { SignInCodes } from './sign-in-codes.service';

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly codes: SignInCodes,
  ) {}

  @Public('Send a sign-in code by SMS')
  @Post('auth/otp/request')
  @HttpCode(200)
  async requestCode(
    @Body() { phone }: RequestCodeBody,
    @Ip() address: string,
  ): Promise<CodeSentDto> {
    const expiresAt = await this.codes.send(phone, address);
    return { expiresAt: expiresAt.toISOString() };
  }

  @Public('Exchange a sign-in code for a token')
  @Post('auth/otp/verify')
  @HttpCode(200)
  async signIn(
    @Body() { phone, code }: SignInBody,
    @Ip() address: string,
  ): Promise<SessionDto> {
    return this.auth.openSession(await this.codes.redeem(phone, code, address));
  }

  @ForOwnAccount('End this session')
  @Post('auth/sign-out')
  @HttpCode(204)
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.auth.signOut(caller);
  }

  @ForOwnAccount('Read your profile')
  @Get('me')
  profile(@CurrentCaller() caller: Caller): Promise<ProfileDto> {
    return this.auth.profile(caller.id);
  }

  @ForOwnAccount('Change your language or push token')
  @Patch('me')
  changeProfile(
    @CurrentCaller() caller: Caller,
    @Body() body: ProfileChanges,
  ): Promise<ProfileDto> {
    return this.auth.changeProfile(caller, body);
  }
}
