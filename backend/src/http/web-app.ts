import { join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Express } from 'express';
import { PACKAGE_ROOT } from '../config/package-root';

const WEB_BUILD = join(PACKAGE_ROOT, 'frontend/dist');

export function serveWebApp(app: NestExpressApplication): void {
  // The export puts a hash in each of these files' names.
  for (const folder of ['_expo', 'assets']) {
    app.useStaticAssets(join(WEB_BUILD, folder), {
      prefix: `/app/${folder}`,
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    });
  }
  app.useStaticAssets(WEB_BUILD, { prefix: '/app' });

  const express: Express = app.getHttpAdapter().getInstance();
  express.get('/app/*screen', (_, response) =>
    response.sendFile('index.html', { root: WEB_BUILD }),
  );
  express.get('/office', (_, response) => response.redirect('/app/office'));
  express.get('/', (_, response) => response.redirect('/app/'));
}
