import { randomBytes, randomInt } from 'node:crypto';
import express, { Router } from 'express';
import { insertUser } from '../../dev/demo/demoCompany';
import { demoPassword } from '../../dev/demo/logins';
import { createSession, loadAccount } from '../../src/features/auth/sessions';
import { addMember, createCompany } from '../../src/features/company/membership';
import { runCompanyWrite } from '../../src/records/companyWrite';
import { selectRecords } from '../../src/records/recordQueries';
import { recordTables } from '../../src/records/recordTables';

/** Unique, and like a real address, because screenshots show it. */
function generateEmail(name) {
  const firstName = name
    .toLowerCase()
    .split(' ')[0]
    .replace(/[^a-z]/g, '');
  return `${firstName}.${randomBytes(4).toString('hex')}@example.com`;
}

/** Lets the end-to-end tests arrange members and read PostgreSQL without going through the app. */
export function createFixtureRouter(services) {
  const { database, pool } = services;

  async function openSession(userId) {
    const { smsPhone } = await database
      .selectFrom('users')
      .select('smsPhone')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    return {
      token: await createSession(database, userId, 'Test phone'),
      account: await loadAccount(database, userId),
      password: demoPassword,
      smsPhone,
    };
  }

  return Router()
    .use(express.json())
    .post('/members', async (request, response) => {
      const { companyId, role, name } = request.body;
      const smsPhone = `+1737${randomInt(2_000_000, 9_999_999)}`;
      const userId = await insertUser(services, {
        name,
        email: generateEmail(name),
        smsPhone,
        role,
      });
      if (companyId) {
        await runCompanyWrite(database, companyId, write => addMember(write, userId, role));
      } else {
        await createCompany(database, userId, { name: 'Test Wells', timeZone: 'America/Chicago' });
      }
      response.json(await openSession(userId));
    })
    .post('/sessions', async (request, response) => {
      const user = await database
        .selectFrom('users')
        .select('id')
        .where('email', '=', request.body.email)
        .executeTakeFirstOrThrow();
      response.json(await openSession(user.id));
    })
    .get('/companies/:companyId/records', async (request, response) => {
      const scope = { database, companyId: request.params.companyId };
      const recordsByType = {};
      for (const type of Object.keys(recordTables)) {
        recordsByType[type] = await selectRecords(scope, type).execute();
      }
      response.json(recordsByType);
    })
    .post('/companies/:companyId/records', async (request, response) => {
      const { companyId } = request.params;
      await runCompanyWrite(database, companyId, write => write.saveChanges(request.body));
      response.sendStatus(204);
    })
    .post('/query', async (request, response) => {
      response.json((await pool.query(request.body.sql, request.body.values)).rows);
    });
}
