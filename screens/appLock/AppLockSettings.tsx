import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/forms/SwitchField';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { lockTimeoutMinutes, maxPinAttempts } from '../../domain/appLock';
import { useRequest } from '../../hooks/useRequest';
import { useAppNavigation } from '../../navigation/routes';
import { disableBiometrics, enableBiometrics } from '../../store/appLock/actions';
import { selectIsAppLockOn } from '../../store/appLock/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showErrorToast } from '../../utils/toasts';
import { useBiometricKind } from './useBiometricKind';

export function AppLockSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const isLockOn = useAppSelector(selectIsAppLockOn);
  const usesBiometrics = useAppSelector(state => state.appLock.usesBiometrics);
  const biometricKind = useBiometricKind();
  const biometricRequest = useRequest(async (isEnabled: boolean) => {
    const prompt = { title: t('appLock.prompt'), cancel: t('common.cancel') };
    if (!isEnabled) {
      await dispatch(disableBiometrics());
    } else if (!(await dispatch(enableBiometrics(prompt)))) {
      showErrorToast(t('appLock.biometricsFailed'));
    }
  });

  return (
    <ScreenLayout isSingleColumn title={t('appLock.title')}>
      <RowGroup>
        <SwitchRow
          label={t('appLock.requirePin')}
          hint={t('appLock.requirePinHint', { minutes: lockTimeoutMinutes })}
          value={isLockOn}
          onChange={isOn => navigate('AppLockPin', { action: isOn ? 'turnOn' : 'turnOff' })}
        />
        {isLockOn && biometricKind && (
          <SwitchRow
            label={t('appLock.useBiometrics', { name: t(`appLock.biometrics.${biometricKind}`) })}
            hint={t('appLock.biometricsHint')}
            value={usesBiometrics}
            onChange={biometricRequest.run}
          />
        )}
        {isLockOn && (
          <ListRow
            title={t('appLock.changePin')}
            onPress={() => navigate('AppLockPin', { action: 'changePin' })}
          />
        )}
      </RowGroup>
      <ErrorNotice text={biometricRequest.errorText} />
      <AppText variant="secondary">{t('appLock.explanation', { count: maxPinAttempts })}</AppText>
    </ScreenLayout>
  );
}
