import { Router } from 'express';
import { sendPage } from '../../pages/sendPage';
import type { Services } from '../../services';
import { createHostedPageRouter } from './hostedPage';

export function createPayPageRouter(services: Services): Router {
  return Router()
    .get('/setup-done', (_request, response) => sendPage(response, 'payments/setupDone'))
    .use(createHostedPageRouter(services, 'invoice'));
}
