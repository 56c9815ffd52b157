import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { createFieldBoxStyles, FieldFrame } from './FieldFrame';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  hint?: string;
  errorText?: string;
  onPress(): void;
}

/** Looks like a field, and opens a sheet or a picker. */
export function PickerButton({
  label,
  valueText,
  hint,
  errorText,
  onPress,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const shownText = valueText ?? t('common.choose');

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shownText}`}
        onPress={handlePress}
        style={({ pressed }) => [
          boxStyles.box,
          Boolean(errorText) && boxStyles.invalid,
          pressed && layout.pressed,
        ]}
      >
        <AppText
          variant="input"
          color={valueText ? 'text' : 'muted'}
          numberOfLines={1}
          style={layout.fill}
        >
          {shownText}
        </AppText>
        <Icon name="chevron-down" size={16} color="muted" />
      </Pressable>
    </FieldFrame>
  );
}
