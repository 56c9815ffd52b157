import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';

/** The NOTIFY channel of company writes. The payload is the company's ID. */
export const commitChannel = 'company_commits';

const reconnectDelayMs = 500;

/** Receives the commits of every server process on one connection, which is outside the pool. */
export class CommitListener {
  private readonly commits = new EventEmitter<Record<string, []>>().setMaxListeners(0);
  private readonly lifetime = new AbortController();
  private connectionLoop: Promise<void> | null = null;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  get isClosed(): boolean {
    return this.lifetime.signal.aborted;
  }

  /**
   * Resolves `true` when `companyId` may have a new commit, and `false` when `signal` aborts or
   * the listener closes. The first call opens the connection.
   */
  waitForCommit(companyId: string, signal: AbortSignal): Promise<boolean> {
    this.connectionLoop ??= this.listenUntilClosed();
    return once(this.commits, companyId, { signal }).then(
      () => !this.isClosed,
      () => false,
    );
  }

  async close(): Promise<void> {
    this.lifetime.abort();
    this.wakeAllWaiters();
    await this.connectionLoop;
  }

  private wakeAllWaiters(): void {
    for (const eventName of this.commits.eventNames()) {
      if (eventName !== 'error') {
        this.commits.emit(eventName);
      }
    }
  }

  private async listenUntilClosed(): Promise<void> {
    const { signal } = this.lifetime;
    while (!signal.aborted) {
      try {
        await this.listenUntilDisconnected();
      } catch (error) {
        if (!signal.aborted) {
          this.logger.warn({ reason: (error as Error).message }, 'LISTEN connection lost');
        }
      }
      await delay(reconnectDelayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  private async listenUntilDisconnected(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    // `once` reports the first error. pg can emit a second, which would end the process.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => this.commits.emit(payload));
    try {
      await client.connect();
      await client.query(`listen ${commitChannel}`);
      // PostgreSQL does not deliver what was committed before LISTEN.
      this.wakeAllWaiters();
      await once(client, 'end', { signal: this.lifetime.signal });
    } finally {
      await client.end();
    }
  }
}
