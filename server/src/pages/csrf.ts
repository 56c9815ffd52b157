import { createHmac, timingSafeEqual } from 'node:crypto';
import { DomainError } from '@domain/errors';
import type { RequestHandler } from 'express';
import type { Config } from '../config';
import { generateToken } from '../features/auth/secrets';
import { cookieNames, getCookieOptions, readCookie } from './cookies';

function isSameToken(submittedToken: unknown, expectedToken: string): boolean {
  const submitted = Buffer.from(typeof submittedToken === 'string' ? submittedToken : '');
  const expected = Buffer.from(expectedToken);
  return submitted.length === expected.length && timingSafeEqual(submitted, expected);
}

/**
 * The signed double-submit pattern. A form's `csrfToken` is an HMAC of the session cookie and a
 * random cookie, which also protects the sign-in forms, where there is no session yet.
 */
export function createCsrfProtection(config: Config): RequestHandler {
  return (request, response, next) => {
    const nonce = readCookie(request, cookieNames.csrf) || generateToken();
    const csrfToken = createHmac('sha256', config.SECRET_KEY)
      .update(JSON.stringify(['csrf', nonce, readCookie(request, cookieNames.session)]))
      .digest('base64url');
    if (request.method === 'POST' && !isSameToken(request.body?.csrfToken, csrfToken)) {
      throw new DomainError('form_expired');
    }
    response.cookie(cookieNames.csrf, nonce, getCookieOptions(config, request));
    response.locals.csrfToken = csrfToken;
    next();
  };
}
