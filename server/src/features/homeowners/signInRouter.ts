import { DomainError } from '@domain/errors';
import type { HomeownerContact } from '@domain/homeowners/records';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput, textSchema } from '../../http/schemas';
import { cookieNames, getCookieOptions, readCookie } from '../../pages/cookies';
import { reportRefusal } from '../../pages/errorPage';
import { sendPage } from '../../pages/sendPage';
import type { Services } from '../../services';
import { consumeAttempt } from '../auth/attemptLimits';
import { challengeTokenSchema, codeSchema } from '../auth/schemas';
import { normalizeContact } from './contacts';
import { getCompany } from './pageContext';
import {
  codeLifetimeMinutes,
  endSession,
  redeemCode,
  requestCode,
  sessionLifetimeMs,
} from './sessions';

const contactFormSchema = z.object({ contactText: textSchema });
const codeFormSchema = contactFormSchema.extend({
  challengeToken: challengeTokenSchema,
  code: codeSchema,
});

function parseContact(contactText: string): HomeownerContact {
  const method = /[@a-z]/i.test(contactText) ? 'email' : 'text';
  return normalizeContact({ method, recipient: contactText });
}

export function createSignInRouter(services: Services): Router {
  return Router()
    .get('/sign-in', (_request, response) => sendPage(response, 'home/signIn'))
    .post('/sign-in', async (request, response) => {
      const form = parseInput(contactFormSchema, request.body);
      try {
        await consumeAttempt(services, 'ipAddress', request.ip ?? '');
        const contact = parseContact(form.contactText);
        const challengeToken = await requestCode(services, getCompany(response).id, contact);
        sendPage(response, 'home/code', { ...form, challengeToken, codeLifetimeMinutes });
      } catch (error) {
        sendPage(response, 'home/signIn', { ...form, errorText: reportRefusal(response, error) });
      }
    })
    .post('/code', async (request, response) => {
      const { code, ...form } = parseInput(codeFormSchema, request.body);
      try {
        await consumeAttempt(services, 'ipAddress', request.ip ?? '');
        const challenge = {
          companyId: getCompany(response).id,
          recipient: parseContact(form.contactText).recipient,
          challengeToken: form.challengeToken,
        };
        const sessionToken = await redeemCode(services, challenge, code);
        response.cookie(cookieNames.session, sessionToken, {
          ...getCookieOptions(services.config, request),
          maxAge: sessionLifetimeMs,
        });
        response.redirect(303, `${request.baseUrl}/`);
      } catch (error) {
        const errorText = reportRefusal(response, error);
        const canRetry = error instanceof DomainError && error.code === 'wrong_code';
        const templateName = canRetry ? 'home/code' : 'home/signIn';
        sendPage(response, templateName, { ...form, codeLifetimeMinutes, errorText });
      }
    })
    .post('/sign-out', async (request, response) => {
      await endSession(services, readCookie(request, cookieNames.session));
      response.clearCookie(cookieNames.session, getCookieOptions(services.config, request));
      response.redirect(303, `${request.baseUrl}/sign-in`);
    });
}
