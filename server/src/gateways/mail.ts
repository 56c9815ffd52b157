import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailAttachment {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface MailGateway {
  sendMail(message: MailMessage & { attachments?: MailAttachment[] }): Promise<void>;
}

export function createSmtpGateway(smtpUrl: string, from: string): MailGateway {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
