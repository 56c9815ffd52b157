import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';

export interface MailMessage {
  to: string;
  /** Replaces the display name of the sender, whose address stays the same. */
  senderName?: string;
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
  const transport = createTransport(smtpUrl);
  const [{ address = from } = {}] = parseAddresses(from, { flatten: true });
  return {
    async sendMail({ senderName, ...message }) {
      await transport.sendMail({
        ...message,
        from: senderName ? { name: senderName, address } : from,
      });
    },
  };
}
