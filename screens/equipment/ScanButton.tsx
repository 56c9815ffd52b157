import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/IconAction';
import { ModalSheet } from '../../components/ModalSheet';
import { ErrorNotice } from '../../components/Notice';
import { SettingsPrompt } from '../../components/SettingsPrompt';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useToggle } from '../../hooks/useToggle';
import { usePlatform } from '../../store/hooks';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';

interface ScanButtonProps {
  variant?: 'tinted' | 'plain';
  onScan(serial: string): void;
}

/** Reads a serial from a barcode, and offers Settings when the camera is denied. */
export function ScanButton({ variant, onScan }: ScanButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { requestPermission, Viewfinder } = usePlatform().barcodeScanner;
  const scanner = useToggle();
  const settingsPrompt = useToggle();
  const [hasFailed, setHasFailed] = useState(false);
  const title = t('equipment.scanner.title');

  async function handlePress(): Promise<void> {
    Keyboard.dismiss();
    setHasFailed(false);
    if (await requestPermission()) {
      scanner.open();
    } else {
      settingsPrompt.open();
    }
  }

  function handleScan(text: string): void {
    scanner.close();
    // A Data Matrix code separates its fields with control characters.
    onScan(text.replace(/[^ -~]+/g, ' ').trim());
  }

  return (
    <>
      <IconAction icon="barcode-outline" label={title} variant={variant} onPress={handlePress} />
      <ModalSheet title={title} isOpen={scanner.isOpen} onClose={scanner.close}>
        {hasFailed ? (
          <ErrorNotice text={t('equipment.scanner.unavailable')} />
        ) : (
          <>
            <View style={styles.viewfinder}>
              {scanner.isOpen && (
                <Viewfinder onScan={handleScan} onError={() => setHasFailed(true)} />
              )}
              <View style={styles.target} />
            </View>
            <AppText color="muted" style={layout.centeredText}>
              {t('equipment.scanner.hint')}
            </AppText>
          </>
        )}
      </ModalSheet>
      <SettingsPrompt
        message={t('equipment.scanner.denied')}
        isOpen={settingsPrompt.isOpen}
        onClose={settingsPrompt.close}
      />
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    viewfinder: {
      height: 280,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: palette.inputFill,
    },
    target: {
      position: 'absolute',
      top: '30%',
      bottom: '30%',
      left: '8%',
      right: '8%',
      borderWidth: 3,
      borderColor: palette.chartBlue,
      borderRadius: radii.control,
      pointerEvents: 'none',
    },
  });
