import { codeLength } from '@domain/auth/credentials';
import { Secret, TOTP } from 'otpauth';

export function generateAuthenticatorSetup(email: string): { secret: string; uri: string } {
  const totp = new TOTP({ issuer: 'Wellhead', label: email, secret: new Secret({ size: 20 }) });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Returns the time step at which `code` is valid, within one step of now, or `null`. */
export function findTotpStep(secret: string, code: string): number | null {
  if (!new RegExp(`^\\d{${codeLength}}$`).test(code)) {
    return null;
  }
  const totp = new TOTP({ secret });
  const timestamp = Date.now();
  const delta = totp.validate({ token: code, timestamp, window: 1 });
  return delta === null ? null : totp.counter({ timestamp }) + delta;
}
