import { sql } from 'kysely';
import type { CompanyWrite } from '../../records/companyWrite';

/** Deletes the company from every table that has `company_id`. Former members keep their accounts. */
export async function deleteCompanyRows({ database, companyId }: CompanyWrite): Promise<void> {
  await database
    .updateTable('users')
    .set({ companyId: null, memberId: null })
    .where('companyId', '=', companyId)
    .execute();
  const tables = (await database.introspection.getTables()).filter(
    ({ schema, isView, columns }) =>
      schema === 'public' && !isView && columns.some(column => column.name === 'company_id'),
  );
  // One statement, because foreign keys are checked at its end and so need no order of tables.
  const deletions = tables.map(
    ({ name }) =>
      sql`${sql.id(`deleted_${name}`)} as (delete from ${sql.id(name)} where company_id = ${companyId})`,
  );
  await sql`with ${sql.join(deletions)} select`.execute(database);
}
