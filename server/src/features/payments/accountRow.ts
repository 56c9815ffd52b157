import type { Selectable } from 'kysely';
import type { Database } from '../../db/database';
import type { PaymentAccounts } from '../../db/schema';

/** A company has a row from the first time that its owner starts to connect. */
export function findAccountRow(
  database: Database,
  companyId: string,
): Promise<Selectable<PaymentAccounts> | undefined> {
  return database
    .selectFrom('paymentAccounts')
    .selectAll()
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export async function insertAccountRow(database: Database, companyId: string): Promise<void> {
  await database
    .insertInto('paymentAccounts')
    .values({ companyId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
