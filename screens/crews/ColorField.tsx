import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { crewColors } from '../../domain/crews/records';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { radii } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { CrewDot } from './CrewDot';

const colorNames = Object.keys(crewColors) as (keyof typeof crewColors)[];

export function ColorField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} errorText={fieldState.error?.message}>
      <View role="radiogroup" style={styles.grid}>
        {colorNames.map(colorName => {
          const color = crewColors[colorName];
          return (
            <Pressable
              key={colorName}
              role="radio"
              aria-label={t(`crews.colors.${colorName}`)}
              aria-checked={color === field.value}
              onPress={() => field.onChange(color)}
              style={({ pressed }) => [styles.cell, pressed && layout.pressed]}
            >
              <View style={[styles.ring, color === field.value && styles.selectedRing]}>
                <CrewDot color={color} size={40} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 360 },
    cell: { width: '25%', minHeight: 60, alignItems: 'center', justifyContent: 'center' },
    ring: { padding: 3, borderWidth: 3, borderRadius: radii.pill, borderColor: 'transparent' },
    selectedRing: { borderColor: palette.text },
  });
