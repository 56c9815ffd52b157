import { Eta } from 'eta';
import type { MailMessage } from './gateways/mail';
import { resolveServerPath } from './paths';

const eta = new Eta({ views: resolveServerPath('views'), cache: true });

/** Renders `views/<templateName>.eta`. `<%= %>` escapes its value as HTML. */
export function renderView(templateName: string, data: object): string {
  return eta.render(templateName, data);
}

interface MailContent {
  to: string;
  subject: string;
  paragraphs: string[];
  code?: string;
  link?: { label: string; url: string };
}

export function renderMail(content: MailContent): MailMessage {
  const { to, subject, paragraphs, code, link } = content;
  const text = [...paragraphs, code, link && `${link.label}: ${link.url}`].filter(Boolean);
  return { to, subject, text: text.join('\n\n'), html: renderView('mail', content) };
}
