import { resolveServerPath } from '../src/paths';
import { exitOnStartupFailure } from '../src/startupError';
import { seedDemoCompany } from './demo/demoCompany';
import { demoLogins, demoPassword } from './demo/logins';
import { startDevServer } from './devServer';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './localDatabase';

async function main(): Promise<void> {
  if (!process.env.DATABASE_URL) {
    await createDatabaseIfMissing('wellhead_dev');
  }
  const { config } = await startDevServer({
    databaseUrl: getDevDatabaseUrl(),
    filesDirectory: resolveServerPath('.dev-files'),
    seedDatabase: seedDemoCompany,
  });
  console.log(
    [
      `Preview    http://localhost:${process.env.RCT_METRO_PORT ?? 8081} (the first load takes about a minute)`,
      `API        ${config.PUBLIC_URL}`,
      `Dev inbox  ${config.PUBLIC_URL}/dev/inbox (mail and text messages, with sign-in codes)`,
      `Account    ${config.PUBLIC_URL}/web (the owner's web account)`,
      `Sandbox    ${config.PUBLIC_URL}/dev/payments (settles and returns test payments)`,
      `Demo logins, all with the password ${demoPassword}`,
      ...Object.values(demoLogins).map(
        ({ role, email, kioskPin }) =>
          `  ${role.padEnd(9)}${email.padEnd(25)}kiosk PIN ${kioskPin}`,
      ),
    ].join('\n'),
  );
}

await main().catch(exitOnStartupFailure);
