import { DomainError } from '@domain/errors';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput, rawTextSchema } from '../../../http/schemas';
import { cookieNames, getCookieOptions } from '../../../pages/cookies';
import { reportRefusal } from '../../../pages/errorPage';
import { sendPage } from '../../../pages/sendPage';
import type { Services } from '../../../services';
import { consumeAttempt } from '../../auth/attemptLimits';
import { challengeTokenSchema, codeSchema, emailSchema } from '../../auth/schemas';
import { startSignIn, verifySecondStep } from '../../auth/signIn';
import { createOwnerSession } from './webSessions';

const passwordFormSchema = z.object({ email: emailSchema, password: rawTextSchema });

const codeFormSchema = z.object({
  challengeToken: challengeTokenSchema,
  code: codeSchema,
  phoneLastDigits: z.string().max(4),
});

/** The same two steps, and the same attempt limits, as the app's sign-in. */
export function createSignInRouter(services: Services): Router {
  return Router()
    .get('/sign-in', (_request, response) => sendPage(response, 'web/signIn'))
    .post('/sign-in', async (request, response) => {
      const credentials = parseInput(passwordFormSchema, request.body);
      try {
        await consumeAttempt(services, 'ipAddress', request.ip ?? '');
        const challenge = await startSignIn(services, credentials);
        if (challenge.method === null) {
          throw new DomainError('second_step_required');
        }
        sendPage(response, 'web/code', challenge);
      } catch (error) {
        const errorText = reportRefusal(response, error);
        sendPage(response, 'web/signIn', { email: credentials.email, errorText });
      }
    })
    .post('/code', async (request, response) => {
      const form = parseInput(codeFormSchema, request.body);
      try {
        const userId = await verifySecondStep(services, form.challengeToken, form.code);
        const token = await createOwnerSession(services, userId);
        response.cookie(cookieNames.session, token, getCookieOptions(services.config, request));
        response.redirect(303, '/web');
      } catch (error) {
        const errorText = reportRefusal(response, error);
        const canRetry = error instanceof DomainError && error.code === 'wrong_code';
        sendPage(response, canRetry ? 'web/code' : 'web/signIn', { ...form, errorText });
      }
    });
}
