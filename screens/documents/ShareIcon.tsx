import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconAction } from '../../components/IconAction';
import { usePalette } from '../../hooks/useThemedStyles';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { sizes } from '../../styles/tokens';
import { showErrorToast } from '../../utils/toasts';

interface ShareIconProps {
  label: string;
  /** Why the server cannot make the PDF yet, apart from the phone being offline. */
  blocker?: 'noNumber' | 'unsynced' | null;
  isPending: boolean;
  onPress(): void;
}

/** A heading's share button. While it cannot share, it is dimmed and a press gives the reason. */
export function ShareIcon({ label, blocker, isPending, onPress }: ShareIconProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const activeBlocker = useAppSelector(selectIsOffline) ? 'offline' : blocker;

  if (isPending) {
    return (
      <ActivityIndicator
        aria-label={t('documents.preparing')}
        color={palette.primary}
        style={styles.spinner}
      />
    );
  }
  if (activeBlocker) {
    const reason = t(`documents.blockers.${activeBlocker}`);
    return (
      <View style={styles.blocked}>
        <IconAction
          icon="share-outline"
          variant="plain"
          color="muted"
          label={t('documents.blockedLabel', { action: label, reason })}
          onPress={() => showErrorToast(reason)}
        />
      </View>
    );
  }
  return <IconAction icon="share-outline" variant="plain" label={label} onPress={onPress} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  blocked: { opacity: 0.45 },
});
