import pg from 'pg';
import { StartupError } from '../startupError';

function suggestFix(code: string | undefined, client: pg.Client): string {
  switch (code) {
    case '28000':
      return `Create the role with: sudo -u postgres createuser --createdb ${client.user}`;
    case '28P01':
      return `Correct the password of role "${client.user}" in DATABASE_URL.`;
    case '3D000':
      return `Create the database with: createdb ${client.database}`;
    default:
      return (
        'Start PostgreSQL (Debian: sudo service postgresql start; Homebrew: brew services start ' +
        'postgresql), or set DATABASE_URL to its address with a user name and password.'
      );
  }
}

/** Throws a `StartupError` with the cause and the fix when `databaseUrl` accepts no connection. */
export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}: ${message || code}\n` +
        suggestFix(code, client),
    );
  } finally {
    await client.end();
  }
}
