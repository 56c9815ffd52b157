import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../../components/PinPad';
import { maxPinAttempts } from '../../domain/appLock';
import { useRequest } from '../../hooks/useRequest';
import { verifyPin } from '../../store/appLock/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface CurrentPinPadProps {
  title: string;
  hint?: string;
  onVerified?(): Promise<void> | void;
}

/** Checks the member's PIN against the attempt limit. */
export function CurrentPinPad({ title, hint, onVerified }: CurrentPinPadProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const remainingAttempts = useAppSelector(state => state.appLock.remainingAttempts);
  const request = useRequest(async (pin: string) => {
    if (await dispatch(verifyPin(pin))) {
      await onVerified?.();
    }
  });
  const wrongPinText =
    remainingAttempts < maxPinAttempts ? t('appLock.wrongPin', { count: remainingAttempts }) : null;
  return (
    <PinPad
      title={title}
      hint={hint}
      errorText={request.errorText ?? wrongPinText}
      isBusy={request.isPending}
      onSubmit={request.run}
    />
  );
}
