import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { roles, type Role } from '../../domain/permissions';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

interface RoleOptionsProps {
  value: Role;
  onChange(role: Role): void;
}

/** Every role with what it may do, since the choice decides what reaches that person's phone. */
export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('team.role')}>
      <RowGroup>
        {roles.map(role => (
          <Pressable
            key={role}
            role="radio"
            aria-checked={role === value}
            onPress={() => onChange(role)}
            style={({ pressed }) => [styles.option, pressed && layout.pressed]}
          >
            <Icon
              name={role === value ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={role === value ? 'primary' : 'muted'}
            />
            <View style={layout.fill}>
              <AppText variant="rowTitle">{t(`common.roles.${role}`)}</AppText>
              <AppText variant="secondary">{t(`team.roleDetails.${role}`)}</AppText>
            </View>
          </Pressable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
});
