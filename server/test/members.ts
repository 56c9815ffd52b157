import { randomUUID } from 'node:crypto';
import { createSession } from '../src/features/auth/sessions';
import { addMember, createCompany } from '../src/features/company/membership';
import { runCompanyWrite } from '../src/records/companyWrite';

/** A signed-in user with no company. `api` sends the user's token. */
export async function createUser(server) {
  const email = `${randomUUID()}@example.com`;
  const { id: userId } = await server.database
    .insertInto('users')
    .values({ email, name: 'Sam Tester', passwordHash: 'unused' })
    .returning('id')
    .executeTakeFirstOrThrow();
  const token = await createSession(server.database, userId, 'Test phone');
  return { userId, email, token, api: server.createClient(token) };
}

/** The signed-in owner of a new, empty company. */
export async function createOwner(server) {
  const user = await createUser(server);
  const company = { name: 'Test Wells', timeZone: 'America/Chicago' };
  return { ...user, ...(await createCompany(server.database, user.userId, company)) };
}

/** A signed-in member of the company of `owner`. */
export async function createMember(server, owner, role) {
  const user = await createUser(server);
  const actor = await runCompanyWrite(server.database, owner.companyId, write =>
    addMember(write, user.userId, role),
  );
  return { ...user, ...actor };
}
