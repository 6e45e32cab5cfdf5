import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { describeError } from '../errors';

/** Logs one line per request. Omits headers, queries and bodies, which contain secrets. */
export const logRequests = (logger: Logger) =>
  pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    genReqId(_request, response) {
      const id = randomUUID();
      response.setHeader('X-Request-Id', id);
      return id;
    },
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: describeError,
    },
  });
