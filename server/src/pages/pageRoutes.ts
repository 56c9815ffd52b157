import type { Router } from 'express';
import { createHomeownerRouter } from '../features/homeowners/homeownerRouter';
import { createPayPageRouter } from '../features/payments/payPage';
import { createQuotePageRouter } from '../features/payments/quotePage';
import { createWebAccountRouter } from '../features/plans/web/accountRouter';
import type { Services } from '../services';

/** The server-rendered sites, by path. Each gets parsed forms and cookies, and the error page. */
export const pageRoutes: Record<string, (services: Services) => Router> = {
  '/web': createWebAccountRouter,
  '/quote': createQuotePageRouter,
  '/pay': createPayPageRouter,
  '/home': createHomeownerRouter,
};
