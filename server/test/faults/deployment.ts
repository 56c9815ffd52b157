import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import pg from 'pg';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getSiblingDatabaseUrl,
} from '../../dev/localDatabase';
import { startMessageServers } from './messageServers';
import { startTcpProxy } from './tcpProxy';

// Playwright also loads this file, as CommonJS, so it imports nothing that uses `import.meta`.
const sourceDirectory = path.resolve(__dirname, '../..');

/** What docs/operations.md says to deploy beside `dist/`. */
const deployedPaths = [
  'package.json',
  'node_modules',
  'migrations',
  'data',
  'views',
  'workers',
  'assets',
];

async function buildServer(serverDirectory) {
  await mkdir(serverDirectory);
  for (const name of deployedPaths) {
    await symlink(path.join(sourceDirectory, name), path.join(serverDirectory, name));
  }
  const outputOption = `--outdir=${path.join(serverDirectory, 'dist')}`;
  await promisify(execFile)('npm', ['run', 'build', '--', outputOption], { cwd: sourceDirectory });
}

async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...proxy, url: `postgresql://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}

/** Resolves with the port once `child` listens, and keeps adding its log entries to `logEntries`. */
function waitForListening(child, logEntries) {
  return new Promise((resolve, reject) => {
    child.once('exit', code => reject(new Error(`The server exited with code ${code}`)));
    createInterface(child.stdout).on('line', line => {
      const entry = JSON.parse(line);
      logEntries.push(entry);
      if (entry.msg === 'Listening') {
        resolve(entry.port);
      }
    });
  });
}

/** The built server with production settings, on a database, mail server and SMS gateway of its own. */
export async function createDeployment() {
  const directory = await mkdtemp(path.join(tmpdir(), 'wellhead-deployment-'));
  await buildServer(path.join(directory, 'server'));
  await mkdir(path.join(directory, 'files'));
  const databaseNames = [];
  const processes = [];
  const clients = [];

  async function createEmptyDatabase() {
    databaseNames.push(`wellhead_deployment_${randomBytes(4).toString('hex')}`);
    await createDatabaseIfMissing(databaseNames.at(-1));
    return getSiblingDatabaseUrl(databaseNames.at(-1));
  }

  const messageServers = await startMessageServers();
  const environment = {
    PATH: process.env.PATH,
    NODE_ENV: 'production',
    PORT: '0',
    DATABASE_URL: await createEmptyDatabase(),
    FILES_DIRECTORY: path.join(directory, 'files'),
    PUBLIC_URL: 'https://wellhead.example',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: messageServers.smtpUrl,
    KANNEL_URL: messageServers.kannelUrl,
    MAIL_FROM: 'no-reply@wellhead.example',
    OPERATOR_EMAIL: 'operator@wellhead.example',
  };
  const latestProcessAddress = { host: '127.0.0.1', port: 0 };
  const frontProxy = await startTcpProxy(latestProcessAddress);

  async function startProcess(settings = {}) {
    const child = spawn(process.execPath, ['dist/main.js'], {
      cwd: path.join(directory, 'server'),
      env: { ...environment, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    const serverProcess = {
      url: '',
      logEntries: [],
      /** Resolves with the exit code. */
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
      },
    };
    processes.push(serverProcess);
    latestProcessAddress.port = await waitForListening(child, serverProcess.logEntries);
    serverProcess.url = `http://127.0.0.1:${latestProcessAddress.port}`;
    return serverProcess;
  }

  /** A connection that bypasses the proxy of `startDatabaseProxy`. */
  async function connectDatabase() {
    const client = new pg.Client(environment.DATABASE_URL);
    clients.push(client);
    await client.connect();
    return client;
  }

  return {
    directory,
    environment,
    messageServers,
    /** Leads to the process that was started last. */
    url: `http://127.0.0.1:${frontProxy.port}`,
    createEmptyDatabase,
    startProcess,
    connectDatabase,
    startDatabaseProxy: () => startDatabaseProxy(environment.DATABASE_URL),
    async remove() {
      await Promise.all(processes.map(serverProcess => serverProcess.stop('SIGKILL')));
      await Promise.all(clients.map(client => client.end()));
      for (const name of databaseNames) {
        await dropDatabase(name);
      }
      await rm(directory, { recursive: true });
    },
  };
}
