import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectQueuedCount, selectRejectedCount } from '../../store/outbox/selectors';
import { signOut } from '../../store/session/actions';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(
    state => selectQueuedCount(state) + selectRejectedCount(state),
  );
  const hasUnsent = unsentCount > 0;
  const confirmSheet = useToggle();
  const request = useRequest(() => dispatch(signOut()));
  return (
    <>
      <ErrorNotice text={request.errorText} />
      <ActionButton
        title={t('auth.signOut')}
        icon="log-out-outline"
        variant="secondary"
        isLoading={request.isPending}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        title={t('more.signOut.title')}
        message={
          hasUnsent
            ? t('more.signOut.unsentMessage', { count: unsentCount })
            : t('more.signOut.message')
        }
        confirmTitle={t(hasUnsent ? 'more.signOut.eraseAndSignOut' : 'auth.signOut')}
        isDestructive={hasUnsent}
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        onConfirm={request.run}
      />
    </>
  );
}
