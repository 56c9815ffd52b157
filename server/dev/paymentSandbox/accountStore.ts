import AsyncLock from 'async-lock';
import type { Pool } from 'pg';
import type { GatewayEvent } from '../../src/gateways/paymentProtocol';
import { SandboxError, type SandboxAccount } from './account';

export interface AccountStore {
  listAccounts(): Promise<SandboxAccount[]>;
  loadAccount(id: string): Promise<SandboxAccount>;
  /** Keeps the stored account when there is one with the same ID. */
  insertAccount(account: SandboxAccount): Promise<void>;
  /** Saves what `change` does to the account, then delivers the events that it appended. */
  updateAccount<Result>(id: string, change: (account: SandboxAccount) => Result): Promise<Result>;
}

/** Keeps each account as JSON in a schema of its own, so that it survives a restart. */
export function createAccountStore(
  pool: Pool,
  deliverEvent: (event: GatewayEvent) => Promise<void>,
): AccountStore {
  const accountLocks = new AsyncLock();
  // Created on first use, because the store exists before the database has been checked.
  let tableCreation: Promise<unknown> | undefined;

  async function queryAccounts(text: string, values: unknown[] = []): Promise<SandboxAccount[]> {
    tableCreation ??= pool.query(`
      create schema if not exists payment_sandbox;
      create table if not exists payment_sandbox.accounts (id text primary key, account jsonb not null)
    `);
    await tableCreation;
    return (await pool.query(text, values)).rows.map(row => row.account);
  }

  async function loadAccount(id: string): Promise<SandboxAccount> {
    const [account] = await queryAccounts(
      'select account from payment_sandbox.accounts where id = $1',
      [id],
    );
    if (!account) {
      throw new SandboxError(404, `No account has the ID ${id}`);
    }
    return account;
  }

  return {
    loadAccount,
    listAccounts: () => queryAccounts('select account from payment_sandbox.accounts order by id'),
    async insertAccount(account) {
      await queryAccounts(
        'insert into payment_sandbox.accounts values ($1, $2) on conflict do nothing',
        [account.id, account],
      );
    },
    updateAccount: (id, change) =>
      accountLocks.acquire(id, async () => {
        const account = await loadAccount(id);
        const previousEventCount = account.events.length;
        const result = change(account);
        await queryAccounts('update payment_sandbox.accounts set account = $2 where id = $1', [
          id,
          account,
        ]);
        for (const event of account.events.slice(previousEventCount)) {
          await deliverEvent(event);
        }
        return result;
      }),
  };
}
