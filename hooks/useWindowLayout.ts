import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/tokens';

export interface WindowLayout {
  maxContentWidth: number;
  isTwoPane: boolean;
  /** Text that shares a row at the normal size needs a line of its own. */
  isLargeText: boolean;
}

const minLargeFontScale = 1.5;

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    maxContentWidth: width > height ? sizes.landscapeContentWidth : sizes.portraitContentWidth,
    isTwoPane: width >= sizes.twoPaneWindowWidth,
    isLargeText: fontScale >= minLargeFontScale,
  };
}
