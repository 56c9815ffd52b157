import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

/** A label above a value that can be selected and copied. Renders nothing for an empty value. */
export function DetailText({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement | null {
  if (value === '') {
    return null;
  }
  return (
    <View accessible>
      <AppText variant="secondary">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}
