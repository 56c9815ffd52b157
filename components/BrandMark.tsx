import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { usePalette } from '../hooks/useThemedStyles';

/** A drop of water above the mouth of a well. */
export function BrandMark({ size = 64 }: { size?: number }): ReactElement {
  const { primary, onPrimary } = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={14} fill={primary} />
      <Path d="M32 9c7 9.5 12 15.5 12 22a12 12 0 0 1-24 0c0-6.5 5-12.5 12-22z" fill={onPrimary} />
      <Path
        d="M13 47h11v9M51 47H40v9"
        stroke={onPrimary}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
