import type { StoreName } from '@domain/plans/storeProducts';
import type { Config } from '../config';
import { createAccountingGateway, type AccountingGateway } from './accounting';
import { createDirectoryStorage, type FileStorage } from './fileStorage';
import { createSmtpGateway, type MailGateway } from './mail';
import { createPaymentGateway, type PaymentGateway } from './payments';
import { createAppStoreVerifier } from './receipts/appStore';
import { createGooglePlayVerifier } from './receipts/googlePlay';
import type { ReceiptVerifier } from './receipts/receiptVerifier';
import { createKannelGateway, type SmsGateway } from './sms';

/** The external services. `null` means that the operator has not configured that service. */
export interface Gateways {
  mail: MailGateway;
  sms: SmsGateway | null;
  files: FileStorage;
  accounting: AccountingGateway | null;
  payments: PaymentGateway | null;
  receiptVerifiers: Record<StoreName, ReceiptVerifier | null>;
}

function createReceiptVerifiers(config: Config): Gateways['receiptVerifiers'] {
  const {
    STORE_APP_ID: appId,
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
    APP_STORE_ENVIRONMENT: environment,
    GOOGLE_PLAY_PUBLIC_KEY: publicKey,
  } = config;
  return {
    appStore: rootCertificate
      ? createAppStoreVerifier({ rootCertificate, bundleId: appId, environment })
      : null,
    googlePlay: publicKey ? createGooglePlayVerifier({ publicKey, packageName: appId }) : null,
    sandbox: null,
  };
}

export function createGateways(config: Config): Gateways {
  return {
    mail: createSmtpGateway(config.SMTP_URL, config.MAIL_FROM),
    sms: config.KANNEL_URL ? createKannelGateway(config.KANNEL_URL) : null,
    files: createDirectoryStorage(config.FILES_DIRECTORY),
    payments: createPaymentGateway(config),
    accounting: createAccountingGateway(config),
    receiptVerifiers: createReceiptVerifiers(config),
  };
}
