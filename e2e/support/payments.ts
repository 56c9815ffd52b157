import { randomInt } from 'node:crypto';
import { expect, request } from '@playwright/test';

/** Connects the company of `owner` to the sandbox gateway, so that it can send and be paid. */
export async function connectPayments(owner) {
  const { url } = await owner.call('POST', '/payment-account/onboarding');
  const context = await request.newContext();
  await context.post(url, { form: { accountNumber: '000123456789', decision: 'approve' } });
  await context.dispose();
  expect(await owner.call('POST', '/payment-account/refresh')).toMatchObject({ status: 'ready' });
}

async function submitCheckout(page, buttonName, fieldLabel, number) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByLabel(fieldLabel).fill(number);
  await page.getByRole('button', { name: /^Pay \$/ }).click();
  await page.waitForURL(/\?payment=/);
}

/** From a hosted quote or pay page, pays on the sandbox's page and returns to the hosted page. */
export function payByCard(page, cardNumber = '4242 4242 4242 4242') {
  return submitCheckout(page, 'Pay by card', 'Card number', cardNumber);
}

/** Like `payByCard`. The transfer stays processing until the sandbox settles or returns it. */
export function payByBankTransfer(page) {
  return submitCheckout(page, 'Pay by bank transfer', 'Bank account number', '000123456789');
}

/** Sends `document` by text, and returns the link that the customer receives. */
export async function sendLink(backend, owner, type, document) {
  const recipient = generatePhoneNumber();
  await owner.create('/deliveries', { type, documentId: document.id, method: 'text', recipient });
  return readLink(backend, recipient);
}

/** A number of the test's own, because all tests share one inbox. */
export function generatePhoneNumber() {
  return `+1512${randomInt(6_000_000, 6_999_999)}`;
}

export async function readLink(backend, recipient, minCount = 1) {
  return /http\S+/.exec((await backend.readLatestMessage(recipient, minCount)).text)[0];
}

/** Presses a button of the sandbox's dashboard, such as `settle` with a payment's external ID. */
export async function runSandboxAction(page, owner, action, id = '') {
  await page.request.post(`/dev/payments/dashboard/${owner.companyId}`, { form: { action, id } });
}
