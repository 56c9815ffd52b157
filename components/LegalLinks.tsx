import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { usePlatform } from '../store/hooks';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/tokens';
import { openExternalUrl } from '../utils/externalLinks';
import { AppText } from './AppText';

const pageNames = ['terms', 'privacy'] as const;

/** The operator's terms and privacy policy, which the App Store requires beside a subscription. */
export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { legalUrls } = usePlatform();
  return (
    <View style={styles.row}>
      {pageNames.map(name => (
        <Pressable
          key={name}
          role="link"
          onPress={() => openExternalUrl(legalUrls[name])}
          style={({ pressed }) => [styles.link, pressed && layout.pressed]}
        >
          <AppText variant="secondary" style={styles.text}>
            {t(`brands.legal.${name}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.large,
  },
  link: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
