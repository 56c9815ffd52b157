import type { CookieOptions, Request } from 'express';
import { isServedOverHttps, type Config } from '../../../config';

export const cookieNames = { session: 'wellhead_session', csrf: 'wellhead_csrf' };

export function getCookieOptions(config: Config): CookieOptions {
  return { httpOnly: true, sameSite: 'lax', secure: isServedOverHttps(config), path: '/web' };
}

/** Returns `''` for a missing cookie, and for one that cookie-parser has decoded as JSON. */
export function readCookie(request: Request, name: string): string {
  const value: unknown = request.cookies[name];
  return typeof value === 'string' ? value : '';
}
