import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { ModalSheet, type SheetProps } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { deliveryMethods, type BillingDocument, type Delivery } from '../../domain/billing/records';
import { getDocumentReference } from '../../domain/billing/status';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useSheetChoice } from '../../hooks/useSheetChoice';
import { useAppNavigation } from '../../navigation/routes';
import { useBillingSettings } from '../../store/billing/hooks';
import { useAppDispatch, useAppSelector, usePlatform } from '../../store/hooks';
import { submitMutations } from '../../store/outbox/actions';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { selectIsOffline } from '../../store/sync/slice';

interface SendSheetProps extends SheetProps {
  document: BillingDocument;
  onHandOver(): void;
}

function BlockedSendSheet({ document, isOpen, onClose, onHandOver }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManagePayments = usePermission('payments.manage');
  const { choose, onHidden } = useSheetChoice(onClose);
  return (
    <ModalSheet
      title={t(`billing.send.titles.${getDocumentReference(document).type}`)}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={onHidden}
    >
      <Notice tone="warning" icon="card-outline" text={t('errors.payments_not_ready')} />
      <AppText color="muted">{t('billing.send.withoutPayments')}</AppText>
      {canManagePayments && (
        <ActionButton
          title={t('payments.setup.title')}
          onPress={() => choose(() => navigation.navigate('PaymentsSetup'))}
        />
      )}
      {document.handedOverAt === null && (
        <ActionButton
          title={t('billing.detail.handOver')}
          variant="secondary"
          onPress={() => choose(onHandOver)}
        />
      )}
    </ModalSheet>
  );
}

function RecipientSheet({ document, isOpen, onClose }: SendSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { generateId } = usePlatform();
  const isOffline = useAppSelector(selectIsOffline);
  const customer = useRecord('customer', document.customerId);
  const reference = getDocumentReference(document);
  const [method, setMethod] = useState<Delivery['method']>('email');
  const form = useForm({ defaultValues: { recipient: '' } });

  function handleMethodChange(newMethod: Delivery['method']): void {
    setMethod(newMethod);
    form.reset({ recipient: (newMethod === 'email' ? customer?.email : customer?.phone) ?? '' });
  }

  const loadRecipient = useEffectEvent(() =>
    handleMethodChange(customer?.phone && !customer.email ? 'text' : 'email'),
  );
  useEffect(() => {
    if (isOpen) {
      loadRecipient();
    }
  }, [isOpen]);

  const handleSubmit = useFormSubmit(form, ({ recipient }) => {
    // A second tap can arrive while the sheet is still sliding away.
    if (isOpen) {
      const input = { ...reference, id: generateId(), method, recipient: recipient.trim() };
      dispatch(submitMutations([{ type: 'sendDocument', input }]));
      onClose();
    }
  });

  return (
    <Form form={form}>
      <ModalSheet
        title={t(`billing.send.titles.${reference.type}`)}
        isOpen={isOpen}
        onClose={onClose}
        footer={
          <SubmitButton title={t(`billing.send.submitTitles.${method}`)} onPress={handleSubmit} />
        }
      >
        <SegmentedControl
          options={deliveryMethods.map(value => ({
            value,
            label: t(`billing.send.methods.${value}`),
          }))}
          value={method}
          onChange={handleMethodChange}
        />
        <TextField
          name="recipient"
          label={t(`billing.send.recipients.${method}`)}
          kind={method === 'email' ? 'email' : 'phone'}
        />
        {isOffline && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            text={t('sync.failures.unreachable')}
          />
        )}
      </ModalSheet>
    </Form>
  );
}

export function SendSheet(props: SendSheetProps): ReactElement {
  const isReady = useBillingSettings().paymentStatus === 'ready';
  return isReady ? <RecipientSheet {...props} /> : <BlockedSendSheet {...props} />;
}
