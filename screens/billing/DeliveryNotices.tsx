import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { BillingDocument, Delivery } from '../../domain/billing/records';
import { useDocumentDeliveries } from '../../store/billing/hooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { cancelQueuedEntry } from '../../store/outbox/actions';
import { getTargetId } from '../../store/outbox/entries';
import { selectSyncProblem } from '../../store/sync/slice';
import { formatDeliveryFailure, formatError } from '../../utils/errorText';
import { showErrorToast } from '../../utils/toasts';

function QueuedDeliveryNotice({ delivery }: { delivery: Delivery }): ReactElement {
  const { id, recipient } = delivery;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isStalled = useAppSelector(selectSyncProblem) !== null;
  const entry = useAppSelector(state =>
    state.replica.outbox.find(item => item.status === 'queued' && getTargetId(item) === id),
  );

  function handleCancel(entryId: string): void {
    try {
      if (!dispatch(cancelQueuedEntry(entryId))) {
        showErrorToast(t('billing.send.tooLateToCancel'));
      }
    } catch (error) {
      showErrorToast(formatError(error));
    }
  }

  if (!entry || !isStalled) {
    const text = t('billing.send.queued', { recipient });
    return <Notice tone="primary" icon="paper-plane-outline" text={text} />;
  }
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      text={t('billing.send.waiting', { recipient })}
      trailingText={t('common.cancel')}
      onPress={() => handleCancel(entry.id)}
    />
  );
}

/** Each sending that is still waiting, and the failure of the latest one. */
export function DeliveryNotices({ document }: { document: BillingDocument }): ReactElement {
  const { t } = useTranslation();
  const deliveries = useDocumentDeliveries(document);
  const [latest] = deliveries;
  return (
    <>
      {deliveries
        .filter(delivery => delivery.status === 'queued')
        .map(delivery => (
          <QueuedDeliveryNotice key={delivery.id} delivery={delivery} />
        ))}
      {latest?.status === 'failed' && (
        <Notice
          tone="error"
          text={t('billing.send.failed', {
            recipient: latest.recipient,
            reason: formatDeliveryFailure(latest.failureReason),
          })}
        />
      )}
    </>
  );
}
