import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Money(): ReactElement {
  return <View />;
}
