import { DomainError } from '@domain/errors';
import cookieParser from 'cookie-parser';
import express, { Router, type RequestHandler } from 'express';
import { resolveServerPath } from '../paths';
import type { Services } from '../services';
import { handlePageError } from './errorPage';
import { pageRoutes } from './pageRoutes';

const parseUrlEncoded = express.urlencoded({ extended: false, limit: '100kb' });

const parseForm: RequestHandler = (request, response, next) => {
  parseUrlEncoded(request, response, error =>
    next(error && new DomainError(error.status === 413 ? 'too_large' : 'malformed_request')),
  );
};

const refuseUnknownPage: RequestHandler = () => {
  throw new DomainError('not_found');
};

/** Serves `assets/` at `/static`, and each entry of `pageRoutes`. */
export function createPagesRouter(services: Services): Router {
  const router = Router();
  router.use('/static', express.static(resolveServerPath('assets'), { maxAge: '1h' }));
  for (const [path, createRouter] of Object.entries(pageRoutes)) {
    router.use(
      path,
      cookieParser(),
      parseForm,
      createRouter(services),
      refuseUnknownPage,
      handlePageError,
    );
  }
  return router;
}
