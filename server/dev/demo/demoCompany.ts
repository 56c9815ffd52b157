import type { Actor } from '@domain/permissions';
import { hashPassword } from '../../src/features/auth/secrets';
import { addMember, createCompany } from '../../src/features/company/membership';
import { runCompanyWrite } from '../../src/records/companyWrite';
import type { Services } from '../../src/services';
import { seedBilling } from './billing';
import { seedCompanySetup } from './companySetup';
import { seedCrews } from './crews';
import { seedCustomers } from './customers';
import { seedEquipment } from './equipment';
import { seedHomeowners } from './homeowners';
import { seedJobs } from './jobs';
import { seedKioskPins } from './kiosk';
import { demoLogins, demoPassword, type DemoLogin } from './logins';
import { seedMechanics } from './mechanics';
import { seedPayments } from './payments';
import type { SeedContext } from './seedContext';
import { seedSizing } from './sizing';
import { seedTeam } from './team';
import { seedTime } from './time';
import { seedWellTests } from './wellTests';

export async function insertUser({ database }: Services, login: DemoLogin): Promise<string> {
  const { name, email, smsPhone } = login;
  const passwordHash = await hashPassword(demoPassword);
  const user = await database
    .insertInto('users')
    .values({ name, email, smsPhone, passwordHash, secondStepMethod: 'sms' })
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

async function seedMembers(services: Services): Promise<SeedContext['actors']> {
  const owner = await createCompany(
    services.database,
    await insertUser(services, demoLogins.owner),
    {
      name: 'Ridgeline Pump & Well',
      timeZone: 'America/Chicago',
    },
  );
  async function seedMember(login: DemoLogin): Promise<Actor> {
    const userId = await insertUser(services, login);
    return runCompanyWrite(services.database, owner.companyId, write =>
      addMember(write, userId, login.role),
    );
  }
  return {
    owner,
    office: await seedMember(demoLogins.office),
    firstTech: await seedMember(demoLogins.firstTech),
    secondTech: await seedMember(demoLogins.secondTech),
    mechanic: await seedMember(demoLogins.mechanic),
  };
}

/** Seeds once. Drop the database to start again from fresh demo data. */
export async function seedDemoCompany(services: Services): Promise<void> {
  const existingOwner = await services.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', demoLogins.owner.email)
    .executeTakeFirst();
  if (existingOwner) {
    return;
  }
  const context: SeedContext = { services, actors: await seedMembers(services) };
  await seedCompanySetup(context);
  const wells = await seedCustomers(context);
  await seedSizing(context, wells);
  await seedCrews(context);
  await seedJobs(context, wells);
  await seedEquipment(context, wells);
  await seedTeam(context);
  await seedBilling(context, wells);
  await seedPayments(context, wells);
  await seedTime(context, wells);
  await seedKioskPins(context);
  await seedWellTests(context, wells);
  await seedHomeowners(context, wells);
  await seedMechanics(context, wells);
}
