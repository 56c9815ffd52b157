import type { MailMessage } from '../gateways/mail';
import type { SmsMessage } from '../gateways/sms';
import type { BackgroundJob } from './job';

export const sendMailJob: BackgroundJob<MailMessage> = {
  name: 'send_mail',
  maxAttempts: 10,
  run: (message, { gateways }) => gateways.mail.sendMail(message),
};

export const sendSmsJob: BackgroundJob<SmsMessage> = {
  name: 'send_sms',
  maxAttempts: 6,
  async run(message, { gateways }) {
    if (!gateways.sms) {
      throw new Error('Cannot send an SMS: KANNEL_URL is not set');
    }
    await gateways.sms.sendSms(message);
  },
};
