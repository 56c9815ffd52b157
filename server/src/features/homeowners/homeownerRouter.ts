import { Router } from 'express';
import { createCsrfProtection } from '../../pages/csrf';
import { sendPage } from '../../pages/sendPage';
import type { Services } from '../../services';
import { loadHistoryPage, loadOverviewPage, loadWellPage } from './homePages';
import { createInstallRouter } from './installRouter';
import {
  createCompanyLoader,
  createSessionGuard,
  getCompany,
  getHomeowner,
  parsePathId,
} from './pageContext';
import { createRequestRouter, parseRequestForm } from './requestRouter';
import { createSignInRouter } from './signInRouter';

/** Each company has its own path, and with it its own cookies and installed app. */
export function createHomeownerRouter(services: Services): Router {
  const requireSession = createSessionGuard(services);
  const companyRouter = Router()
    .use(createInstallRouter(services))
    // The CSRF token is inside the multipart body, which is buffered only for a homeowner.
    .post('/requests', requireSession, parseRequestForm)
    .use(createCsrfProtection(services.config))
    .use(createSignInRouter(services))
    .use(requireSession)
    .use(createRequestRouter(services))
    .get('/', async (_request, response) => {
      const page = await loadOverviewPage(services, getHomeowner(response), getCompany(response));
      sendPage(response, 'home/overview', page);
    })
    .get('/history', async (_request, response) => {
      const page = await loadHistoryPage(getHomeowner(response), getCompany(response));
      sendPage(response, 'home/history', page);
    })
    .get('/wells/:id', async (request, response) => {
      const wellId = parsePathId(request.params.id);
      const page = await loadWellPage(getHomeowner(response), getCompany(response), wellId);
      sendPage(response, 'home/well', page);
    });
  return Router().use('/:companyId', createCompanyLoader(services), companyRouter);
}
