import type { Router } from 'express';
import { createWebAccountRouter } from '../features/plans/web/accountRouter';
import type { Services } from '../services';

/** The server-rendered sites, by path. Each gets parsed forms and cookies, and the error page. */
export const pageRoutes: Record<string, (services: Services) => Router> = {
  '/web': createWebAccountRouter,
};
