import { createApp } from './app';
import { parseConfig } from './config';
import { createGateways } from './gateways/gateways';
import { createServices } from './services';
import { prepareDatabase, startServer } from './startServer';
import { exitOnStartupFailure } from './startupError';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const services = createServices(config, createGateways(config));
  await prepareDatabase(services);
  await startServer(services, createApp(services));
}

await main().catch(exitOnStartupFailure);
