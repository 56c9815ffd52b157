import { DomainError } from '@domain/errors';
import type { HomeownerContact, HomeownerLink } from '@domain/homeowners/records';
import { putRecord } from '@domain/records';
import { requireRecord } from '@domain/rule';
import { enqueueJob, type BackgroundJob } from '../../jobs/job';
import { runCompanyWrite, runRuleSteps } from '../../records/companyWrite';
import { loadRecords, type CompanyScope } from '../../records/recordQueries';
import type { Services } from '../../services';
import { consumeAttempt, resetAttempts } from '../auth/attemptLimits';
import { generateCode, generateToken, hashCode, hashToken } from '../auth/secrets';
import { enqueueHomeownerMessage } from './contacts';

export const codeLifetimeMinutes = 10;
export const sessionLifetimeMs = 180 * 24 * 60 * 60 * 1000;

/** A signed-in homeowner, who may read only the records of `customerId`. */
export interface Homeowner extends CompanyScope {
  customerId: string;
}

interface Challenge {
  companyId: string;
  recipient: string;
  challengeToken: string;
}

function getAttemptSubject({ companyId, recipient }: Challenge): string {
  return `homeowner:${companyId}:${recipient}`;
}

function getExpiry(lifetimeMs: number): string {
  return new Date(Date.now() + lifetimeMs).toISOString();
}

/** An archived customer's link is inactive. */
async function findActiveLink(
  scope: CompanyScope,
  field: 'id' | 'recipient',
  value: string,
): Promise<HomeownerLink | undefined> {
  const [link] = await loadRecords(scope, 'homeownerLink', field, value);
  const customer = link && (await runRuleSteps(scope, requireRecord('customer', link.customerId)));
  return customer?.archived ? undefined : link;
}

/** The account is looked up here, so that neither a response nor its timing reveals one. */
export const sendHomeownerCodeJob: BackgroundJob<Challenge> = {
  name: 'send_homeowner_code',
  maxAttempts: 3,
  async run({ companyId, recipient, challengeToken }, services) {
    await services.database.transaction().execute(async database => {
      const scope = { database, companyId };
      const link = await findActiveLink(scope, 'recipient', recipient);
      if (!link) {
        return;
      }
      const company = await runRuleSteps(scope, requireRecord('company', companyId));
      const code = generateCode();
      await database
        .insertInto('homeownerCodes')
        .values({
          tokenHash: hashToken(challengeToken),
          companyId,
          linkId: link.id,
          codeHash: hashCode(code, challengeToken),
          expiresAt: getExpiry(codeLifetimeMinutes * 60_000),
        })
        .execute();
      await enqueueHomeownerMessage(database, company, link, {
        subject: `Your ${company.name} sign-in code`,
        text: `Enter this code within ${codeLifetimeMinutes} minutes to sign in.`,
        code,
      });
    });
  },
};

/** Returns the token that `redeemCode` needs, whether or not `recipient` has an account. */
export async function requestCode(
  services: Services,
  companyId: string,
  { recipient }: HomeownerContact,
): Promise<string> {
  const challenge = { companyId, recipient, challengeToken: generateToken() };
  await consumeAttempt(services, 'message', getAttemptSubject(challenge));
  await enqueueJob(services.database, sendHomeownerCodeJob, challenge);
  return challenge.challengeToken;
}

/** Returns a session token. An unknown account, and a wrong, used or expired code, fail alike. */
export async function redeemCode(
  services: Services,
  challenge: Challenge,
  code: string,
): Promise<string> {
  const { companyId, recipient, challengeToken } = challenge;
  await consumeAttempt(services, 'code', getAttemptSubject(challenge));
  const sessionToken = generateToken();
  await runCompanyWrite(services.database, companyId, async write => {
    const usedCode = await write.database
      .deleteFrom('homeownerCodes')
      .where('tokenHash', '=', hashToken(challengeToken))
      .where('codeHash', '=', hashCode(code, challengeToken))
      .where('expiresAt', '>', new Date().toISOString())
      .returning('linkId')
      .executeTakeFirst();
    const link = usedCode && (await findActiveLink(write, 'id', usedCode.linkId));
    // Attempts are counted by `recipient`, so the code must be that recipient's.
    if (link?.recipient !== recipient) {
      throw new DomainError('wrong_code');
    }
    await write.database
      .insertInto('homeownerSessions')
      .values({
        tokenHash: hashToken(sessionToken),
        companyId,
        linkId: link.id,
        expiresAt: getExpiry(sessionLifetimeMs),
      })
      .execute();
    if (link.linkedAt === null) {
      const linkedAt = new Date().toISOString();
      await write.saveChanges([putRecord('homeownerLink', { ...link, linkedAt })]);
    }
  });
  await resetAttempts(services, 'code', getAttemptSubject(challenge));
  return sessionToken;
}

export async function findHomeowner(
  scope: CompanyScope,
  sessionToken: string,
): Promise<Homeowner | undefined> {
  const session = await scope.database
    .selectFrom('homeownerSessions')
    .select('linkId')
    .where('tokenHash', '=', hashToken(sessionToken))
    .where('companyId', '=', scope.companyId)
    .where('expiresAt', '>', new Date().toISOString())
    .executeTakeFirst();
  const link = session && (await findActiveLink(scope, 'id', session.linkId));
  return link && { ...scope, customerId: link.customerId };
}

export async function endSession({ database }: Services, sessionToken: string): Promise<void> {
  await database
    .deleteFrom('homeownerSessions')
    .where('tokenHash', '=', hashToken(sessionToken))
    .execute();
}
