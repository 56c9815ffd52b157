import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { purchaseBrand, type PurchaseOutcome } from '../../store/unlocks/actions';
import { showSuccessToast } from '../../utils/toasts';
import { StoreProgress } from './StoreProgress';
import { useProduct } from './useProduct';

interface SubscriptionOfferProps {
  brand: string;
  variant: 'primary' | 'secondary';
  onUnlocked(): void;
}

export function SubscriptionOffer({
  brand,
  variant,
  onUnlocked,
}: SubscriptionOfferProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { product, errorText, retry } = useProduct(brand);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const purchase = useRequest(async () => {
    setOutcome(null);
    const result = await dispatch(purchaseBrand(brand));
    setOutcome(result);
    if (result === 'unlocked') {
      onUnlocked();
      showSuccessToast(t('brands.outcomes.unlocked', { brand }));
    }
  });

  if (errorText) {
    return (
      <Notice tone="error" text={errorText} trailingText={t('common.retry')} onPress={retry} />
    );
  }
  if (!product) {
    return <StoreProgress text={t('brands.loadingPrice')} />;
  }
  const canSubscribe = outcome === null || outcome === 'cancelled';
  return (
    <>
      <AppText color="muted">
        <AppText variant="metric">{product.price}</AppText> {t('brands.perMonth')}
      </AppText>
      <AppText variant="secondary">{t('brands.renewalTerms')}</AppText>
      <ErrorNotice text={purchase.errorText} />
      {outcome && <Notice tone="primary" text={t(`brands.outcomes.${outcome}`, { brand })} />}
      {purchase.isPending && <StoreProgress text={t('brands.purchasing')} />}
      {canSubscribe && !purchase.isPending && (
        <ActionButton title={t('brands.subscribe')} variant={variant} onPress={purchase.run} />
      )}
    </>
  );
}
