import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NewPinPad } from '../../components/NewPinPad';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { savePin } from '../../store/appLock/actions';
import { selectIsAppLockOn } from '../../store/appLock/slice';
import { deleteLock } from '../../store/appLock/storedLock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showSuccessToast } from '../../utils/toasts';
import { CurrentPinPad } from './CurrentPinPad';

/** Sets, changes or removes the PIN. An existing PIN is asked for first. */
export function AppLockPin({ route }: ScreenProps<'AppLockPin'>): ReactElement {
  const { action } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isLockOn = useAppSelector(selectIsAppLockOn);
  const [needsCurrentPin, setNeedsCurrentPin] = useState(isLockOn);

  function handleFinished(): void {
    showSuccessToast(t(`appLock.finished.${action}`));
    navigation.goBack();
  }

  async function handleVerified(): Promise<void> {
    if (action === 'turnOff') {
      await dispatch(deleteLock());
      handleFinished();
    } else {
      setNeedsCurrentPin(false);
    }
  }

  return (
    <ScreenLayout title={t(`appLock.${action}`)}>
      <View style={styles.centered}>
        {needsCurrentPin ? (
          <CurrentPinPad title={t('appLock.enterCurrentPin')} onVerified={handleVerified} />
        ) : (
          <NewPinPad onSave={pin => dispatch(savePin(pin)).then(handleFinished)} />
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
