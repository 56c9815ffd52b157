import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ThemeSelectionContext } from '../../components/AppThemeProvider';
import { Icon, type IconName } from '../../components/Icon';
import { ErrorNotice } from '../../components/Notice';
import { useRequest } from '../../hooks/useRequest';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppDispatch } from '../../store/hooks';
import { saveThemePreference, type ThemePreference } from '../../store/preferences/themePreference';
import { layout } from '../../styles/layout';
import { maxFontScales, radii, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';

const options: { value: ThemePreference; icon: IconName }[] = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
];

export function ThemeTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const { preference, setPreference } = useContext(ThemeSelectionContext);
  const request = useRequest((value: ThemePreference) => {
    setPreference(value);
    dispatch(saveThemePreference(value));
  });
  return (
    <>
      <View role="radiogroup" aria-label={t('settings.appearance')} style={styles.tiles}>
        {options.map(({ value, icon }) => {
          const isSelected = value === preference;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Pressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => request.run(value)}
              style={({ pressed }) => [
                styles.tile,
                isSelected && styles.selectedTile,
                pressed && layout.pressed,
              ]}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant="rowTitle" color={color} maxFontSizeMultiplier={maxFontScales.title}>
                {t(`settings.themes.${value}`)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
      <ErrorNotice text={request.errorText} />
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.small },
    tile: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.tiny,
      paddingVertical: spacing.medium,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.card,
      backgroundColor: palette.surface,
    },
    selectedTile: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  });
