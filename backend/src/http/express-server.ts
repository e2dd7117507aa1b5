import { createServer, IncomingMessage, ServerResponse } from 'node:http';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express } from 'express';

/**
 * Express swaps the prototype of each request and response, which makes every
 * later use of them slow. Made with that prototype, they need no swap.
 */
export class ExpressServer extends ExpressAdapter {
  override initHttpServer(): void {
    const express = this.getInstance<Express>();
    class Request extends IncomingMessage {}
    class Response extends ServerResponse {}
    Object.setPrototypeOf(Request.prototype, express.request);
    Object.setPrototypeOf(Response.prototype, express.response);
    Object.assign(express, {
      request: Request.prototype,
      response: Response.prototype,
    });
    this.httpServer = createServer(
      {
        IncomingMessage: Request,
        ServerResponse: Response as typeof ServerResponse,
      },
      express,
    );
  }
}
