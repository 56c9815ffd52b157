import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconAction } from '../../components/IconAction';
import { MenuSheet } from '../../components/MenuSheet';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { documentTypes, type DocumentType } from '../../domain/billing/records';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useBillingSettings } from '../../store/billing/hooks';
import { usePermission } from '../../store/session/hooks';
import { PayoutList } from '../payments/PayoutList';
import { DocumentList } from './DocumentList';
import { MoneySummary } from './MoneySummary';

const editorRoutes = { quote: 'QuoteEditor', invoice: 'InvoiceEditor' } as const;

export function Money(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { paymentStatus } = useBillingSettings();
  const canEditSettings = usePermission('prices.edit');
  const canManagePayments = usePermission('payments.manage');
  const addMenu = useToggle();
  const [type, setType] = useState<DocumentType | 'payout'>('invoice');

  function handleAdd(newType: DocumentType): void {
    setType(newType);
    navigation.navigate(editorRoutes[newType], {});
  }

  const listSwitch = (
    <SegmentedControl
      options={[
        ...documentTypes.map(value => ({ value, label: t(`billing.plurals.${value}`) })),
        ...(canManagePayments
          ? [{ value: 'payout' as const, label: t('payments.payouts.title') }]
          : []),
      ]}
      value={type}
      onChange={setType}
    />
  );
  const summary = (
    <>
      {canManagePayments && paymentStatus !== 'ready' && (
        <Notice
          tone="primary"
          icon="card-outline"
          text={t('payments.setup.headings.not_connected')}
          trailingText={t('payments.setup.open')}
          onPress={() => navigation.navigate('PaymentsSetup')}
        />
      )}
      <MoneySummary />
    </>
  );

  return (
    <ScreenLayout
      icon="wallet-outline"
      title={t('billing.money.title')}
      subtitle={t(`billing.money.paymentStatuses.${paymentStatus}`)}
      actions={
        <>
          {canEditSettings && (
            <IconAction
              icon="settings-outline"
              label={t('billing.settings.title')}
              onPress={() => navigation.navigate('BillingSettingsEditor', {})}
            />
          )}
          <IconAction icon="add" label={t('billing.money.add')} onPress={addMenu.open} />
        </>
      }
      body="fixed"
    >
      {type === 'payout' ? (
        <PayoutList summary={summary} listSwitch={listSwitch} />
      ) : (
        <DocumentList
          key={type}
          type={type}
          summary={summary}
          listSwitch={listSwitch}
          onAdd={() => handleAdd(type)}
        />
      )}
      <MenuSheet
        title={t('common.add')}
        items={[
          {
            title: t('billing.newTitles.quote'),
            icon: 'document-text-outline',
            onPress: () => handleAdd('quote'),
          },
          {
            title: t('billing.newTitles.invoice'),
            icon: 'receipt-outline',
            onPress: () => handleAdd('invoice'),
          },
        ]}
        isOpen={addMenu.isOpen}
        onClose={addMenu.close}
      />
    </ScreenLayout>
  );
}
