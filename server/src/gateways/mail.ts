import { createTransport } from 'nodemailer';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailGateway {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpGateway(smtpUrl: string, from: string): MailGateway {
  const transport = createTransport(smtpUrl, { from });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
