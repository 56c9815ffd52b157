import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { choosePlanBrand } from '../../store/catalog/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';

/** Makes `brand` the one that the member's plan includes. */
export function PlanBrandButton({
  brand,
  onChosen,
}: {
  brand: string;
  onChosen(): void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const request = useRequest(() => dispatch(choosePlanBrand(brand)).then(onChosen));
  return (
    <>
      <AppText variant="secondary">{t('brands.chooseWarning')}</AppText>
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('common.needsConnection')} />
      )}
      <ErrorNotice text={request.errorText} />
      <ActionButton
        title={t('brands.confirm', { brand })}
        isDisabled={isOffline}
        isLoading={request.isPending}
        onPress={request.run}
      />
    </>
  );
}
