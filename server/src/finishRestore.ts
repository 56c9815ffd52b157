import { parseConfig } from './config';
import { finishRestore } from './features/restore/restoreSteps';
import { createGateways } from './gateways/gateways';
import { createServices } from './services';
import { prepareDatabase } from './startServer';
import { exitOnStartupFailure, StartupError } from './startupError';

const usage = 'Usage: npm run finish-restore -- <count of document numbers to skip, 1 to 999999>';

async function main(): Promise<void> {
  const [skipCountText = '', ...extraArguments] = process.argv.slice(2);
  if (!/^[1-9]\d{0,5}$/.test(skipCountText) || extraArguments.length > 0) {
    throw new StartupError(usage);
  }
  const config = parseConfig(process.env);
  const services = createServices(config, createGateways(config));
  try {
    await prepareDatabase(services);
    const summary = await finishRestore(services, Number(skipCountText));
    for (const companyId of summary.unreconciledCompanyIds) {
      process.stdout.write(
        `Payments of company ${companyId} are not reconciled. The server retries every 10 minutes.\n`,
      );
    }
    process.stdout.write(`Ready to serve. Company count: ${summary.companyCount}\n`);
  } finally {
    await services.pool.end();
  }
}

await main().catch(exitOnStartupFailure);
