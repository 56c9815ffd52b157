import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { usePalette } from '../hooks/useThemedStyles';
import type { ColorName } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
