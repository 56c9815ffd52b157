import { DomainError } from '@domain/errors';
import { addOns } from '@domain/plans/plan';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { idSchema, parseInput, textSchema } from '../../../http/schemas';
import { cookieNames, getCookieOptions, readCookie } from '../../../pages/cookies';
import { createCsrfProtection } from '../../../pages/csrf';
import { reportRefusal } from '../../../pages/errorPage';
import { sendPage } from '../../../pages/sendPage';
import type { Services } from '../../../services';
import { deleteSession } from '../../auth/sessions';
import { createExportPages } from '../../exports/exportPages';
import { assignPlanBrand, changeAddOn, changeSeats } from '../planChanges';
import { loadHistoryPage, loadPlanPage } from './accountPages';
import { createSignInRouter } from './signInRouter';
import { authenticateOwner, type WebSession } from './webSessions';

// Each form states one result, so a page that is out of date cannot revert another setting.
const seatsFormSchema = z.object({ seats: textSchema });
const addOnFormSchema = z.object({ addOn: z.enum(addOns), isEnabled: z.stringbool() });
const brandFormSchema = z.object({ memberId: idSchema, brand: textSchema });
const historyQuerySchema = z.object({ before: z.coerce.number().int().positive().optional() });

type OwnerHandler = (request: Request, response: Response, session: WebSession) => Promise<void>;

export function createWebAccountRouter(services: Services): Router {
  const { database, config } = services;
  const { showExport, downloadExport } = createExportPages(services);

  function requireOwner(handle: OwnerHandler): RequestHandler {
    return async (request, response) => {
      const token = readCookie(request, cookieNames.session);
      const session = await authenticateOwner(services, token).catch(error =>
        error instanceof DomainError && error.code === 'unauthenticated'
          ? null
          : Promise.reject(error),
      );
      return session ? handle(request, response, session) : response.redirect(303, '/web/sign-in');
    };
  }

  const showPlan: OwnerHandler = async (request, response, { actor }) => {
    const page = await loadPlanPage(database, actor);
    sendPage(response, 'web/plan', { ...page, savedSection: request.query.saved });
  };

  const showHistory: OwnerHandler = async (request, response, { actor }) => {
    const { before } = parseInput(historyQuerySchema, request.query);
    sendPage(response, 'web/history', await loadHistoryPage(database, actor, before));
  };

  const saveSeats: OwnerHandler = async (request, response, { actor }) => {
    const { seats } = parseInput(seatsFormSchema, request.body);
    try {
      await changeSeats(services, actor, Number(seats));
      response.redirect(303, '/web?saved=seats');
    } catch (error) {
      const seatsError = reportRefusal(response, error);
      const page = await loadPlanPage(database, actor);
      sendPage(response, 'web/plan', { ...page, typedSeats: seats, seatsError });
    }
  };

  const saveAddOn: OwnerHandler = async (request, response, { actor }) => {
    await changeAddOn(services, actor, parseInput(addOnFormSchema, request.body));
    response.redirect(303, '/web?saved=add-ons#add-ons');
  };

  const saveBrand: OwnerHandler = async (request, response, { actor }) => {
    const { memberId, brand } = parseInput(brandFormSchema, request.body);
    await assignPlanBrand(services, actor, { memberId, brand: brand || null });
    response.redirect(303, '/web?saved=brands#brands');
  };

  const signOut: OwnerHandler = async (request, response, session) => {
    await deleteSession(database, session.id);
    response.clearCookie(cookieNames.session, getCookieOptions(config, request));
    response.redirect(303, '/web/sign-in');
  };

  return Router()
    .use((_request, response, next) => {
      response.locals.homeUrl = '/web';
      next();
    })
    .use(createCsrfProtection(config))
    .use(createSignInRouter(services))
    .get('/', requireOwner(showPlan))
    .get('/history', requireOwner(showHistory))
    .get('/export', requireOwner(showExport))
    .get('/export/download', requireOwner(downloadExport))
    .post('/seats', requireOwner(saveSeats))
    .post('/add-ons', requireOwner(saveAddOn))
    .post('/brands', requireOwner(saveBrand))
    .post('/sign-out', requireOwner(signOut));
}
