import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ErrorNotice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { unlockWithBiometrics } from '../../store/appLock/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { CurrentPinPad } from './CurrentPinPad';
import { PinRecovery } from './PinRecovery';
import { useBiometricKind } from './useBiometricKind';

export function Unlock(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { remainingAttempts, usesBiometrics } = useAppSelector(state => state.appLock);
  const biometricKind = useBiometricKind();
  const [hasForgottenPin, setHasForgottenPin] = useState(false);
  const biometricRequest = useRequest(() =>
    dispatch(unlockWithBiometrics({ title: t('appLock.prompt'), cancel: t('appLock.usePin') })),
  );

  const promptForBiometrics = useEffectEvent(biometricRequest.run);
  useEffect(() => {
    promptForBiometrics();
  }, []);

  if (remainingAttempts === 0) {
    return <PinRecovery title={t('appLock.recovery.exhaustedTitle')} />;
  }
  if (hasForgottenPin) {
    return (
      <PinRecovery title={t('appLock.forgotPin')} onCancel={() => setHasForgottenPin(false)} />
    );
  }
  return (
    <>
      <CurrentPinPad title={t('appLock.enterPin')} hint={t('appLock.lockedHint')} />
      <ErrorNotice text={biometricRequest.errorText} />
      <View style={layout.wrappingRow}>
        {usesBiometrics && biometricKind && (
          <ActionButton
            title={t('appLock.useBiometrics', { name: t(`appLock.biometrics.${biometricKind}`) })}
            variant="plain"
            isCompact
            onPress={biometricRequest.run}
          />
        )}
        <ActionButton
          title={t('appLock.forgotPin')}
          variant="plain"
          isCompact
          onPress={() => setHasForgottenPin(true)}
        />
      </View>
    </>
  );
}
