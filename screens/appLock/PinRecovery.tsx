import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { startPinRecovery } from '../../store/appLock/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

interface PinRecoveryProps {
  title: string;
  /** Omitted when no attempts remain. */
  onCancel?(): void;
}

/** Signing in again ends the session, so offline it would leave the member with no way in. */
export function PinRecovery({ title, onCancel }: PinRecoveryProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const request = useRequest(() => dispatch(startPinRecovery()));
  return (
    <View style={styles.column}>
      <AppText role="heading" variant="screenTitle" color="primary" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="muted" style={layout.centeredText}>
        {t('appLock.recovery.message')}
      </AppText>
      {isOffline && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('appLock.recovery.offline')} />
      )}
      <ErrorNotice text={request.errorText} />
      <ActionButton
        title={t('appLock.recovery.signIn')}
        isDisabled={isOffline}
        isLoading={request.isPending}
        onPress={request.run}
      />
      {onCancel && (
        <ActionButton title={t('appLock.usePin')} variant="secondary" onPress={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 400, gap: spacing.medium },
});
