import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NewPinPad } from '../../components/NewPinPad';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { showSuccessToast } from '../../utils/toasts';

export function KioskPin({ route }: ScreenProps<'KioskPin'>): ReactElement {
  const memberId = route.params?.memberId;
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useAppNavigation();
  const member = useRecord('member', memberId);

  async function handleSave(pin: string): Promise<void> {
    await (memberId
      ? api.put('/members/{id}/kiosk-pin', { path: { id: memberId }, body: { pin } })
      : api.put('/profile/kiosk-pin', { body: { pin } }));
    showSuccessToast(t('kiosk.pin.saved'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      isSingleColumn
      title={t(memberId ? 'kiosk.pin.resetTitle' : 'kiosk.pin.ownTitle')}
      subtitle={member?.name ?? t('kiosk.pin.ownHint')}
    >
      <View style={styles.centered}>
        <NewPinPad onSave={handleSave} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
