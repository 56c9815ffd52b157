import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { createFieldBoxStyles, FieldFrame } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  /** A button beside the field. */
  action?: ReactNode;
  hint?: string;
  errorText?: string;
  onPress(): void;
}

/** Looks like a field, and opens a sheet or a picker. */
export function PickerButton(props: PickerButtonProps): ReactElement {
  const { label, valueText, placeholder, action, hint, errorText, onPress } = props;
  const { t } = useTranslation();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const shownText = valueText ?? placeholder ?? t('common.choose');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <View style={layout.row}>
        <Pressable
          role="button"
          aria-label={`${label}: ${shownText}`}
          accessibilityHint={errorText ?? hint}
          onPress={handlePress}
          style={({ pressed }) => [
            boxStyles.box,
            layout.fill,
            Boolean(errorText) && boxStyles.invalid,
            pressed && layout.pressed,
          ]}
        >
          <AppText variant="input" color={valueText ? 'text' : 'muted'} style={styles.value}>
            {shownText}
          </AppText>
          <Icon name="chevron-down" size={16} color="muted" />
        </Pressable>
        {action}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingVertical: spacing.tiny } });
