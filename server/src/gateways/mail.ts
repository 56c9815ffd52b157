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
  /** The content ID by which the HTML shows an image, as `cid:<cid>`. */
  cid?: string;
}

export interface MailGateway {
  sendMail(message: MailMessage & { attachments?: MailAttachment[] }): Promise<void>;
}

// By default a mail server that stops answering would occupy a job worker for ten minutes.
const smtpTimeoutsMs = { connectionTimeout: 15_000, socketTimeout: 60_000 };

export function createSmtpGateway(smtpUrl: string, from: string): MailGateway {
  const transport = createTransport({ ...smtpTimeoutsMs, url: smtpUrl });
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
