import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { startTcpProxy } from './tcpProxy';

async function startBehindProxy(server) {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return startTcpProxy({ host: '127.0.0.1', port: (server.server ?? server).address().port });
}

/** An SMTP server and a Kannel stand-in for the production clients, each behind a `TcpProxy`. */
export async function startMessageServers() {
  const messages = [];
  const servers = {
    /** While set, the SMTP server answers a mail only after this promise has resolved. */
    mailReplyGate: null,
    listMessages: recipient => messages.filter(message => message.to === recipient),
  };
  const smtpProxy = await startBehindProxy(
    new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
      async onData(stream, _session, callback) {
        const { to, subject, text } = await simpleParser(stream);
        messages.push({ to: to.text, subject, text });
        await servers.mailReplyGate;
        callback();
      },
    }).on('error', () => undefined),
  );
  const smsProxy = await startBehindProxy(
    createServer((request, response) => {
      const { searchParams } = new URL(request.url, 'http://127.0.0.1');
      messages.push({ to: searchParams.get('to'), text: searchParams.get('text') });
      response.writeHead(202).end('0: Accepted for delivery');
    }),
  );
  return Object.assign(servers, {
    smtpProxy,
    smsProxy,
    smtpUrl: `smtp://wellhead:smtp-password@127.0.0.1:${smtpProxy.port}`,
    kannelUrl: `http://127.0.0.1:${smsProxy.port}/cgi-bin/sendsms?username=wellhead&password=kannel-password`,
  });
}
