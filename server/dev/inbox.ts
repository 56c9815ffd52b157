import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { SmsGateway } from '../src/gateways/sms';

interface InboxMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  /** The HTML part of a mail, with its inline images as data URLs. */
  html?: string;
  receivedAt: string;
}

export interface DevInbox {
  smtpUrl: string;
  smsGateway: SmsGateway;
  /** Serves the page at `/`, and the messages as JSON at `/messages`, newest first. */
  router: Router;
}

const eta = new Eta({ views: fileURLToPath(new URL('./views', import.meta.url)) });

export async function startDevInbox(): Promise<DevInbox> {
  const messages: InboxMessage[] = [];
  function addMessage(message: Omit<InboxMessage, 'receivedAt'>): void {
    messages.unshift({ ...message, receivedAt: new Date().toISOString() });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const recipient of session.envelope.rcptTo) {
          addMessage({
            channel: 'mail',
            to: recipient.address,
            subject,
            text,
            html: html || undefined,
          });
        }
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    smsGateway: {
      sendSms: async ({ to, text }) => addMessage({ channel: 'sms', to, subject: '', text }),
    },
    router: Router()
      .get('/', (_request, response) => void response.send(eta.render('inbox', { messages })))
      .get('/messages', (_request, response) => void response.json(messages)),
  };
}
