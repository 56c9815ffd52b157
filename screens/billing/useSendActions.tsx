import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuSheet';
import { hasActiveLink } from '../../domain/billing/deliveryRules';
import type { BillingDocument } from '../../domain/billing/records';
import { getDocumentReference, isSendable } from '../../domain/billing/status';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToday } from '../../hooks/useToday';
import { useToggle } from '../../hooks/useToggle';
import { useDocumentDeliveries } from '../../store/billing/hooks';
import { SendSheet } from './SendSheet';

export interface SendActions {
  /** Each action is `false` when the document's status does not allow it. */
  send: MenuItem | false;
  handOver: MenuItem | false;
  /** One for each recipient who holds a link. */
  revocations: MenuItem[];
  sheet: ReactElement;
}

/** The ways in which a quote or an invoice reaches the customer. */
export function useSendActions(document: BillingDocument): SendActions {
  const { t } = useTranslation();
  const submit = useSubmitMutations();
  const sheet = useToggle();
  const canSend = isSendable(document, useToday());
  const reference = getDocumentReference(document);
  const deliveries = useDocumentDeliveries(document);
  const linkRecipients = new Set(
    deliveries.filter(hasActiveLink).map(({ recipient }) => recipient),
  );

  function handleHandOver(): void {
    submit({ type: 'handOverDocument', input: reference });
  }

  return {
    send: canSend && {
      title: t(deliveries.length > 0 ? 'billing.detail.sendAgain' : 'billing.detail.send'),
      icon: 'paper-plane-outline',
      onPress: sheet.open,
    },
    handOver: canSend &&
      document.handedOverAt === null && {
        title: t('billing.detail.handOver'),
        icon: 'hand-right-outline',
        onPress: handleHandOver,
      },
    revocations: [...linkRecipients].map(recipient => ({
      title: t('billing.revoke.menuTitle', { recipient }),
      icon: 'unlink-outline',
      isDestructive: true,
      confirmation: {
        title: t('billing.revoke.title'),
        message: t('billing.revoke.message', { recipient }),
        confirmTitle: t('billing.revoke.confirm'),
      },
      onPress: () => submit({ type: 'revokeDocumentLinks', input: { ...reference, recipient } }),
    })),
    sheet: (
      <SendSheet
        document={document}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        onHandOver={handleHandOver}
      />
    ),
  };
}
