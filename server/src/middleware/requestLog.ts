import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { describeError } from '../errors';

/** One line for each request. Headers, queries and bodies hold secrets, so none of them is logged. */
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
