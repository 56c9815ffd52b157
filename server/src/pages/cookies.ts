import type { CookieOptions, Request } from 'express';
import { isServedOverHttps, type Config } from '../config';

export const cookieNames = { session: 'wellhead_session', csrf: 'wellhead_csrf' };

/** The cookie is sent only to the site whose router is handling `request`, such as `/web`. */
export function getCookieOptions(config: Config, request: Request): CookieOptions {
  const secure = isServedOverHttps(config);
  return { httpOnly: true, sameSite: 'lax', secure, path: request.baseUrl };
}

/** Returns `''` for a missing cookie, and for one that cookie-parser has decoded as JSON. */
export function readCookie(request: Request, name: string): string {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' ? value : '';
}
