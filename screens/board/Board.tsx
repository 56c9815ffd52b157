import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Board(): ReactElement {
  return <View />;
}
