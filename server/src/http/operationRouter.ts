import { promisify } from 'node:util';
import { DomainError } from '@domain/errors';
import { hasPermission, type Actor } from '@domain/permissions';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';
import {
  authenticateRequest,
  authenticateToken,
  readBearerToken,
  requireActor,
  requireDeactivatedActor,
  type Session,
} from '../features/auth/sessions';
import { authenticateKiosk, type KioskSession } from '../features/kiosk/kiosks';
import type { Services } from '../services';
import { getSuccessStatus, type Access, type FileContent, type Operation } from './operation';
import { getRequestServices } from './requestLogger';
import { parseInput } from './schemas';

const defaultMaxBodyBytes = 100_000;

async function authorizeRequest(
  access: Access,
  request: Request,
  services: Services,
): Promise<{ session?: Session; actor?: Actor; kiosk?: KioskSession }> {
  if (access === 'public') {
    return {};
  }
  if (access === 'kiosk') {
    return { kiosk: await authenticateKiosk(services.database, readBearerToken(request)) };
  }
  if (access === 'deactivated') {
    const session = await authenticateToken(services.pool, readBearerToken(request));
    return { session, actor: requireDeactivatedActor(session) };
  }
  const session = await authenticateRequest(services.pool, request);
  if (access === 'signedIn') {
    return { session };
  }
  const actor = requireActor(session);
  if (!hasPermission(actor.role, access)) {
    throw new DomainError('forbidden');
  }
  return { session, actor };
}

function createBodyParser(operation: Operation): RequestHandler {
  const limit = operation.maxBodyBytes ?? defaultMaxBodyBytes;
  return operation.acceptsFile
    ? multer({ limits: { fileSize: limit, files: 1, fields: 0 } }).single('file')
    : express.json({ limit });
}

function toBodyError(error: { type?: string; code?: string }): DomainError {
  const isTooLarge = error.type === 'entity.too.large' || error.code === 'LIMIT_FILE_SIZE';
  return new DomainError(isTooLarge ? 'too_large' : 'malformed_request');
}

function sendResult(operation: Operation, result: unknown, response: Response): void {
  response.status(getSuccessStatus(operation)).set('Cache-Control', 'no-store');
  if (operation.response === 'file') {
    const { contentType, content } = result as FileContent;
    response.type(contentType).send(content);
  } else if (operation.response) {
    response.json(operation.isResponseUnchecked ? result : operation.response.parse(result));
  } else {
    response.end();
  }
}

function createHandler(operation: Operation, services: Services): RequestHandler {
  const parseBody = promisify(createBodyParser(operation));
  return async (request, response) => {
    // Authorization comes first, so that a refused caller's body is never buffered.
    const caller = await authorizeRequest(operation.access, request, services);
    await parseBody(request, response).catch(error => Promise.reject(toBodyError(error)));
    const result = await operation.handle({
      ...caller,
      services: getRequestServices(services, request),
      request,
      params: operation.params && parseInput(operation.params, { ...request.params }),
      query: operation.query && parseInput(operation.query, request.query),
      body: operation.body && parseInput(operation.body, request.body),
    });
    sendResult(operation, result, response);
  };
}

export function createOperationRouter(operations: Operation[], services: Services): Router {
  const router = Router();
  for (const operation of operations) {
    const expressPath = operation.path.replace(/\{(\w+)\}/g, ':$1');
    router[operation.method](expressPath, createHandler(operation, services));
  }
  return router;
}
