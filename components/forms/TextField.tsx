import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { joinDetails } from '../../domain/format';
import { usePalette, useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { maxFontScales, textStyles } from '../../styles/tokens';
import { normalizeDecimalInput } from '../../utils/decimalInput';
import { AppText } from '../AppText';
import { createFieldBoxStyles, FieldFrame } from './FieldFrame';
import { useFocusOrder } from './Form';

const inputPropsByKind = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  identifier: { autoCapitalize: 'characters', autoCorrect: false },
  multiline: {
    multiline: true,
    submitBehavior: 'newline',
    returnKeyType: 'default',
    textAlignVertical: 'top',
  },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  currency: { keyboardType: 'decimal-pad' },
  // The decimal pad has no minus sign, slash or space. Android shows its full keyboard for this type.
  signedOrFraction: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

type FieldKind = keyof typeof inputPropsByKind;

const decimalKinds: FieldKind[] = ['decimal', 'currency', 'signedOrFraction'];

export interface TextFieldProps extends TextInputProps {
  /** The path of a string in the form's values. */
  name: string;
  label: string;
  kind?: FieldKind;
  unit?: string;
  hint?: string;
  /** Replaces the form's error for this field. */
  errorText?: string;
  /** A button beside the field. */
  action?: ReactNode;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { name, label, kind = 'text', unit, hint, errorText, action, ...inputProps } = props;
  const palette = usePalette();
  const boxStyles = useThemedStyles(createFieldBoxStyles);
  const { field, fieldState } = useController({ name });
  const inputRef = useRef<TextInput>(null);
  const focusNextField = useFocusOrder(inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const shownError = errorText ?? fieldState.error?.message;
  const prefix = kind === 'currency' ? '$' : undefined;

  function handleRef(input: TextInput | null): void {
    inputRef.current = input;
    field.ref(input);
  }

  function handleChangeText(text: string): void {
    field.onChange(decimalKinds.includes(kind) ? normalizeDecimalInput(text) : text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} errorText={shownError}>
      <View style={layout.row}>
        <View
          style={[
            boxStyles.box,
            layout.fill,
            isFocused && boxStyles.focused,
            Boolean(shownError) && boxStyles.invalid,
          ]}
        >
          {prefix ? (
            <AppText variant="input" color="muted">
              {prefix}
            </AppText>
          ) : null}
          <TextInput
            ref={handleRef}
            aria-label={label}
            accessibilityHint={joinDetails(prefix, unit, shownError ?? hint)}
            maxFontSizeMultiplier={maxFontScales.body}
            value={field.value}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={kind === 'multiline' ? undefined : focusNextField}
            placeholderTextColor={palette.muted}
            style={[
              styles.input,
              kind === 'multiline' && styles.multiline,
              { color: palette.text },
            ]}
            {...inputPropsByKind[kind]}
            {...inputProps}
          />
          {unit ? <AppText variant="secondary">{unit}</AppText> : null}
        </View>
        {action}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...textStyles.input, flex: 1, minWidth: 0, minHeight: 44, padding: 0 },
  multiline: { minHeight: 84, paddingVertical: 10 },
});
