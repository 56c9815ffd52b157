import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../styles/tokens';

export function CrewDot({ color, size = 10 }: { color: string; size?: number }): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: color }} />
  );
}
