import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createKannelGateway } from './sms';

/** A stand-in for Kannel's smsbox that records the query of each request. */
async function startSmsBox(status = 202, reply = '0: Accepted for delivery') {
  const queries = [];
  const httpServer = createServer((request, response) => {
    queries.push(Object.fromEntries(new URL(request.url, 'http://localhost').searchParams));
    response.writeHead(status, { Connection: 'close' }).end(reply);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void httpServer.close());
  const url = `http://127.0.0.1:${httpServer.address().port}/cgi-bin/sendsms?username=app&password=secret&from=5550100`;
  return { queries, gateway: createKannelGateway(url) };
}

const to = '+15125550142';

test('a text keeps the configured account, the plus sign and URL syntax in its body', async () => {
  const { queries, gateway } = await startSmsBox();

  await gateway.sendSms({ to, text: 'Pump & Well: 100% + tax&to=1' });

  expect(queries).toEqual([
    {
      username: 'app',
      password: 'secret',
      from: '5550100',
      to,
      text: 'Pump & Well: 100% + tax&to=1',
      charset: 'UTF-8',
      coding: '0',
    },
  ]);
});

test.each([
  ['José Muñoz paid €5 [net]', '0'],
  ['Nguyễn', '2'],
  ['It’s a 1″ pipe', '2'],
  ['A `backtick`', '2'],
])('the text "%s" is sent with coding %s', async (text, coding) => {
  const { queries, gateway } = await startSmsBox();

  await gateway.sendSms({ to, text });

  expect(queries).toMatchObject([{ text, coding }]);
});

test("a refusal fails with Kannel's status and reason", async () => {
  const { gateway } = await startSmsBox(403, 'Authorization failed for sendsms');

  await expect(gateway.sendSms({ to, text: 'Hello' })).rejects.toThrow(
    'Kannel answered status 403: Authorization failed for sendsms',
  );
});
