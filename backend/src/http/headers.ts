import type { RequestHandler } from 'express';
import helmet from 'helmet';

const OWN_AND_IN_MEMORY = ["'self'", 'blob:', 'data:'];

export const securityHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults allow other hosts' fonts and styles, and force https on a trial.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: OWN_AND_IN_MEMORY,
      connectSrc: OWN_AND_IN_MEMORY,
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // The operator's other subdomains are not ours to decide.
  strictTransportSecurity: { includeSubDomains: false },
});

/** A browser's or proxy's cache would keep codes and photos after sign-out. */
export const neverStored: RequestHandler = (_, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};
