import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { equipmentTypes, type EquipmentType } from '../../domain/equipment/records';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { layout } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { formatType, iconsByType } from './equipmentText';

interface TypeGridProps {
  value: EquipmentType;
  onChange(type: EquipmentType): void;
}

export function TypeGrid({ value, onChange }: TypeGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isLargeText } = useWindowLayout();
  return (
    <View role="radiogroup" aria-label={t('equipment.fields.type')} style={layout.wrappingRow}>
      {equipmentTypes.map(type => {
        const isSelected = type === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Pressable
            key={type}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={({ pressed }) => [
              styles.option,
              isLargeText && styles.halfWidth,
              isSelected && styles.selected,
              pressed && layout.pressed,
            ]}
          >
            <Icon name={iconsByType[type]} size={18} color={color} />
            <AppText variant="sectionTitle" color={color}>
              {formatType(type)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      minWidth: '31%',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.tiny,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radii.control,
      backgroundColor: palette.surface,
    },
    halfWidth: { minWidth: '47%' },
    selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  });
