import { fileURLToPath } from 'node:url';
import { addDays } from '@domain/calendar';
import { formatCents } from '@domain/format';
import { Eta } from 'eta';
import express, { Router } from 'express';
import {
  addPayment,
  createPayout,
  finishPayout,
  returnPayment,
  SandboxError,
  setAccountState,
  settlePayment,
  type SandboxAccount,
} from './account';
import type { AccountStore } from './accountStore';
import { buildTestPayment, findTestNumber, testNumbers } from './testNumbers';

const eta = new Eta({ views: fileURLToPath(new URL('./views', import.meta.url)) });

/** What the dashboard's buttons do, in place of a reviewer and the banks. */
const dashboardActions: Record<string, (account: SandboxAccount, id: string) => unknown> = {
  approve: account => setAccountState(account, { status: 'ready', pendingReason: '' }),
  settle: settlePayment,
  return: returnPayment,
  createPayout: account => createPayout(account, addDays(new Date().toISOString().slice(0, 10), 2)),
  completePayout: (account, id) => finishPayout(account, id, 'paid'),
  failPayout: (account, id) => finishPayout(account, id, 'failed'),
};

type CheckoutResult = { redirectUrl: string } | { html: string };

/** Pays an open checkout with `typedNumber`, or shows it when nothing has been typed. */
function runCheckout(account: SandboxAccount, id: string, typedNumber?: string): CheckoutResult {
  const checkout = account.checkouts[id];
  if (!checkout) {
    throw new SandboxError(404, `No checkout has the ID ${id}`);
  }
  if (account.payments.some(payment => payment.id === id)) {
    return { redirectUrl: checkout.returnUrl };
  }
  const isExpired = checkout.expiresAtMs < Date.now();
  const testNumber = findTestNumber(checkout.method, typedNumber ?? '');
  if (testNumber && !isExpired) {
    addPayment(account, buildTestPayment(id, checkout, testNumber));
    return { redirectUrl: checkout.returnUrl };
  }
  const numbers = testNumbers[checkout.method];
  const data = { account, checkout, isExpired, typedNumber, numbers, formatCents };
  return { html: eta.render('checkout', data) };
}

/** The pages that a real gateway hosts, and at `/` a dashboard that plays the banks. */
export function createPageRouter(store: AccountStore, baseUrl: string): Router {
  return Router()
    .use(express.urlencoded({ extended: false }))
    .get('/', async (_request, response) => {
      const accounts = await store.listAccounts();
      response.send(eta.render('dashboard', { accounts, baseUrl, formatCents }));
    })
    .post('/dashboard/:accountId', async ({ params, body }, response) => {
      await store.updateAccount(params.accountId, account =>
        dashboardActions[body.action]?.(account, body.id),
      );
      response.redirect(303, baseUrl);
    })
    .get('/onboarding/:accountId', async ({ params }, response) => {
      const account = await store.loadAccount(params.accountId);
      response.send(eta.render('onboarding', { account }));
    })
    .post('/onboarding/:accountId', async ({ params, body }, response) => {
      const returnUrl = await store.updateAccount(params.accountId, account => {
        setAccountState(account, {
          bankLabel: `Checking ending ${String(body.accountNumber).slice(-4)}`,
          ...(body.decision === 'approve'
            ? { status: 'ready', pendingReason: '' }
            : { status: 'pending', pendingReason: 'Your bank details are being reviewed.' }),
        });
        return account.returnUrl;
      });
      response.redirect(303, returnUrl);
    })
    .all('/checkout/:accountId/:id', async ({ params, body }, response) => {
      const result = await store.updateAccount(params.accountId, account =>
        runCheckout(account, params.id, body?.number),
      );
      if ('html' in result) {
        response.send(result.html);
      } else {
        response.redirect(303, result.redirectUrl);
      }
    });
}
