import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  randomInt,
} from 'node:crypto';
import {
  accessCodeAlphabet,
  accessCodeLength,
  formatAccessCode,
  normalizeAccessCode,
} from '@domain/auth/accessCode';
import { codeLength } from '@domain/auth/credentials';
import { hash, verify } from '@node-rs/argon2';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function generateCode(): string {
  return String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
}

/** Keyed by the token, which is not stored, so a stolen hash cannot be searched for the code. */
export function hashCode(code: string, challengeToken: string): string {
  return createHmac('sha256', challengeToken).update(code).digest('hex');
}

export function generateAccessCode(): string {
  const characters = Array.from({ length: accessCodeLength }, () =>
    accessCodeAlphabet.charAt(randomInt(accessCodeAlphabet.length)),
  );
  return formatAccessCode(characters.join(''));
}

/** Keyed by `secretKey`, so a copy of the database cannot be searched for the code. */
export function hashAccessCode(code: string, secretKey: string): string {
  return createHmac('sha256', secretKey).update(normalizeAccessCode(code)).digest('hex');
}

/** Argon2id. Passwords are normalized because keyboards differ in how they encode accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

const dummyPasswordHash = hashPassword(generateToken());

/** Takes as long without a `passwordHash` as with one, so timing reveals no account. */
export async function verifyPassword(password: string, passwordHash?: string): Promise<boolean> {
  return verify(passwordHash ?? (await dummyPasswordHash), password.normalize('NFKC'));
}

export function encryptSecret(secret: string, secretKey: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', Buffer.from(secretKey, 'hex'), nonce);
  const ciphertext = Buffer.concat([cipher.update(secret, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptSecret(encryptedSecret: string, secretKey: string): string {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    Buffer.from(secretKey, 'hex'),
    bytes.subarray(0, 12),
  );
  decipher.setAuthTag(bytes.subarray(12, 28));
  return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString('utf8');
}
