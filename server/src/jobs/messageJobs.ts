import type { MailMessage } from '../gateways/mail';
import type { SmsMessage } from '../gateways/sms';
import type { BackgroundJob } from './job';
import { loadAttachments, type AttachmentReference } from './mailAttachments';

/** A `to` that stands for `config.OPERATOR_EMAIL`, which a mutation handler cannot read. */
export const operatorRecipient = 'operator';

export interface QueuedMail extends MailMessage {
  attachments?: AttachmentReference[];
}

export const sendMailJob: BackgroundJob<QueuedMail> = {
  name: 'send_mail',
  maxAttempts: 10,
  async run({ to, attachments = [], ...message }, services) {
    await services.gateways.mail.sendMail({
      ...message,
      to: to === operatorRecipient ? services.config.OPERATOR_EMAIL : to,
      attachments: await loadAttachments(services, attachments),
    });
  },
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
