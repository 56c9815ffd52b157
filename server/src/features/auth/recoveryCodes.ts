import type { Database } from '../../db/database';
import type { Services } from '../../services';
import { endSessions } from './devices';
import { confirmPassword } from './passwords';
import { generateAccessCode, hashAccessCode } from './secrets';
import type { Session } from './sessions';
import { mailSecurityNotice } from './users';

const recoveryCodeCount = 10;

/** Replaces the user's recovery codes. Only hashes are stored, so the result is shown once. */
export async function createRecoveryCodes(
  database: Database,
  userId: string,
  secretKey: string,
): Promise<string[]> {
  const codes = Array.from({ length: recoveryCodeCount }, generateAccessCode);
  const rows = codes.map(code => ({ userId, codeHash: hashAccessCode(code, secretKey) }));
  await database.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await database.insertInto('recoveryCodes').values(rows).execute();
  return codes;
}

export async function replaceRecoveryCodes(
  services: Services,
  session: Session,
  password: string,
): Promise<string[]> {
  const { id: userId, email } = await confirmPassword(services, session.userId, password);
  return services.database.transaction().execute(async transaction => {
    await endSessions(transaction, userId, session.id);
    await mailSecurityNotice(transaction, email, 'New Wellhead recovery codes were created');
    return createRecoveryCodes(transaction, userId, services.config.SECRET_KEY);
  });
}

export async function countRecoveryCodes(database: Database, userId: string): Promise<number> {
  const { codeCount } = await database
    .selectFrom('recoveryCodes')
    .select(({ fn }) => fn.countAll<number>().as('codeCount'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return codeCount;
}
