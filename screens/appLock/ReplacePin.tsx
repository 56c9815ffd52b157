import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { NewPinPad } from '../../components/NewPinPad';
import { ErrorNotice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { savePin } from '../../store/appLock/actions';
import { deleteLock } from '../../store/appLock/storedLock';
import { useAppDispatch } from '../../store/hooks';

/** The last step of recovery, after the member has signed in again. */
export function ReplacePin(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const request = useRequest(() => dispatch(deleteLock()));
  return (
    <>
      <NewPinPad onSave={pin => dispatch(savePin(pin))} />
      <ErrorNotice text={request.errorText} />
      <ActionButton title={t('appLock.turnOff')} variant="plain" isCompact onPress={request.run} />
    </>
  );
}
