import { Eta } from 'eta';
import type { MailMessage } from './gateways/mail';
import { resolveServerPath } from './paths';

const eta = new Eta({ views: resolveServerPath('views'), cache: true });

/** Renders `views/<templateName>.eta`. `<%= %>` escapes its value as HTML. */
export function renderView(templateName: string, data: object): string {
  return eta.render(templateName, data);
}

export interface MailContent {
  to: string;
  subject: string;
  /** The default is `subject`. */
  heading?: string;
  /** The company on whose behalf the mail is sent. */
  sender?: { name: string; logoUrl: string | null; signature: string };
  paragraphs: string[];
  code?: string;
  /** Highlights an amount that `paragraphs` state. The plain text leaves it out. */
  figure?: { label: string; value: string };
  link?: { label: string; url: string };
}

export function renderMail(content: MailContent): MailMessage {
  const { to, subject, paragraphs, code, link, sender } = content;
  const text = [
    ...paragraphs,
    code,
    link && `${link.label}: ${link.url}`,
    sender?.signature,
  ].filter(Boolean);
  return { to, subject, text: text.join('\n\n'), html: renderView('mail', content) };
}
