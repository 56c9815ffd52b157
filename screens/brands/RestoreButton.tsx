import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { restorePurchases } from '../../store/unlocks/actions';

export function RestoreButton({ variant }: { variant: 'secondary' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [restoredBrands, setRestoredBrands] = useState<string[] | null>(null);
  const request = useRequest(async () => {
    setRestoredBrands(null);
    setRestoredBrands(await dispatch(restorePurchases()));
  });
  return (
    <>
      <ErrorNotice text={request.errorText} />
      {restoredBrands?.length === 0 && (
        <Notice tone="neutral" text={t('brands.nothingToRestore')} />
      )}
      {restoredBrands && restoredBrands.length > 0 && (
        <Notice tone="success" text={t('brands.restored', { brands: restoredBrands.join(', ') })} />
      )}
      <ActionButton
        title={t('brands.restore')}
        variant={variant}
        isCompact
        isDisabled={isOffline}
        isLoading={request.isPending}
        onPress={request.run}
      />
    </>
  );
}
