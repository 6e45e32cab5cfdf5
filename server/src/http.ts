import { createServer } from 'node:http';
import { HOUR, MINUTE } from '@farhail/protocol';
import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { handleUnknownRoute, handleError } from './middleware/errorHandlers';
import { logRequests } from './middleware/requestLog';
import { routes } from './routes';
import type { Services } from './services';

export interface HttpOptions {
  /** Browser origins that may use the server. Phones need none. */
  allowedOrigins?: string[];
  /** The number of reverse proxies, or their addresses. */
  trustProxy?: number | string;
  /** Handles the requests that none of Farhail's own routes match. */
  extraRoutes?: RequestHandler;
}

export function createHttpServer() {
  const app = express().disable('etag').disable('x-powered-by');
  // A video on a slow link takes long, so only an idle timeout ends a request early.
  const server = createServer({ requestTimeout: 3 * HOUR, keepAliveTimeout: 1.25 * MINUTE }, app);
  return { app, server: server.setTimeout(2 * MINUTE) };
}

export function mountRoutes(
  app: Express,
  services: Services,
  { allowedOrigins = [], trustProxy, extraRoutes }: HttpOptions,
) {
  app.set('trust proxy', trustProxy ?? false);
  app.use(logRequests(services.log));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], sandbox: [] },
      },
      // A page's <img> and <video> send no Origin, so CORS cannot allow them.
      crossOriginResourcePolicy: { policy: allowedOrigins.length ? 'cross-origin' : 'same-origin' },
    }),
  );
  if (allowedOrigins.length) app.use(cors({ origin: allowedOrigins, maxAge: 7200 }));
  app.use(compression());
  for (const [method, path, handle] of routes)
    app[method](path, (request, response) => handle(request, response, services));
  if (extraRoutes) app.use(extraRoutes);
  app.use(handleUnknownRoute, handleError);
}
