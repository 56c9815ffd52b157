import type { Config } from '../config';
import { createDirectoryStorage, type FileStorage } from './fileStorage';
import { createSmtpGateway, type MailGateway } from './mail';
import { createKannelGateway, type SmsGateway } from './sms';

/** The external services. `null` means that the operator has not configured that service. */
export interface Gateways {
  mail: MailGateway;
  sms: SmsGateway | null;
  files: FileStorage;
}

export function createGateways(config: Config): Gateways {
  return {
    mail: createSmtpGateway(config.SMTP_URL, config.MAIL_FROM),
    sms: config.KANNEL_URL ? createKannelGateway(config.KANNEL_URL) : null,
    files: createDirectoryStorage(config.FILES_DIRECTORY),
  };
}
