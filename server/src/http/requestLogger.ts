import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Services } from '../services';

/** The route pattern stands in for the URL, which can hold a token. */
function buildLogEntry(request: Request, res: Response, responseTime: number): object {
  return {
    res,
    responseTime,
    route: request.route && `${request.baseUrl ?? ''}${request.route.path}`,
  };
}

/** Logs one line for each request, and gives `request.log` the request's ID. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId(_request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: (request, response, entry) =>
      buildLogEntry(request, response, entry.responseTime),
    customErrorObject: (request, response, _error, entry) =>
      buildLogEntry(request, response, entry.responseTime),
    serializers: {
      req: ({ id, method }) => ({ id, method }),
      res: ({ statusCode }) => ({ statusCode }),
    },
  });
}

/** Pass these to code that logs during `request`, so that its lines carry the request's ID. */
export function getRequestServices(services: Services, request: Request): Services {
  return { ...services, logger: request.log };
}
