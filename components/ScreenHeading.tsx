import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { maxFontScales, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconAction } from './IconAction';

export interface ScreenHeadingProps {
  title: string;
  subtitle?: string;
  /** The first screen of a stack has an icon. A pushed screen has a back button in its place. */
  icon?: IconName;
  actions?: ReactNode;
}

export function ScreenHeading({
  title,
  subtitle,
  icon,
  actions,
  isClamped,
}: ScreenHeadingProps & { isClamped: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.heading}>
      {!icon && (
        <View style={styles.back}>
          <IconAction
            icon="chevron-back"
            variant="plain"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        </View>
      )}
      <View style={layout.fill}>
        <View style={layout.row}>
          {icon && <Icon name={icon} size={22} />}
          <AppText
            role="heading"
            variant={icon ? 'screenTitle' : 'pushedTitle'}
            color="primary"
            numberOfLines={isClamped ? 3 : undefined}
            style={layout.shrink}
          >
            {title}
          </AppText>
        </View>
        {subtitle ? (
          <AppText
            variant="secondary"
            numberOfLines={isClamped ? 4 : undefined}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, minHeight: 48 },
  back: { marginLeft: -spacing.medium, marginRight: -spacing.tiny },
});
