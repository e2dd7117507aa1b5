import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import { AppModule } from './app.module';
import { Log } from './config/log';
import { Settings } from './config/settings';
import type { Environment } from './config/settings.module';
import { ExpressServer } from './http/express-server';
import { neverStored, securityHeaders } from './http/headers';
import { describeApi } from './http/openapi';
import { requestLog } from './http/request-log';
import { serveWebApp } from './http/web-app';

/** The whole server, migrated and ready to listen. */
export async function createApp(
  overrides: Environment = {},
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.with(overrides),
    new ExpressServer(),
    {
      abortOnError: false,
      bodyParser: false,
      logger: false,
    },
  );
  app.set('trust proxy', app.get(Settings).proxies);
  app.use(requestLog(app.get(Log)), securityHeaders, compression());
  app.useBodyParser('json', { limit: '256kb' });
  serveWebApp(app);
  SwaggerModule.setup('docs', app, () => describeApi(app), {
    swaggerOptions: { validatorUrl: null },
  });
  app.use(neverStored);
  try {
    return await app.init();
  } catch (error) {
    await app.close();
    throw error;
  }
}
