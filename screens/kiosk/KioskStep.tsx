import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { KioskFrame } from './KioskFrame';

const defaultTimeoutMs = 45_000;

interface KioskStepProps {
  timeoutMs?: number;
  children: ReactNode;
}

/** Returns to the list of names after `timeoutMs`, so that the next person never finds it open. */
export function KioskStep({
  timeoutMs = defaultTimeoutMs,
  children,
}: KioskStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useEffect(() => {
    const timer = setTimeout(() => navigation.popTo('KioskHome'), timeoutMs);
    return () => clearTimeout(timer);
  }, [navigation, timeoutMs]);
  return (
    <KioskFrame
      action={
        <IconAction
          icon="close"
          variant="plain"
          color="muted"
          label={t('kiosk.backToNames')}
          onPress={() => navigation.popTo('KioskHome')}
        />
      }
    >
      <View style={styles.step}>{children}</View>
    </KioskFrame>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, justifyContent: 'center', gap: spacing.medium },
});
