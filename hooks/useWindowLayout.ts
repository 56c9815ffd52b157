import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/tokens';

export interface WindowLayout {
  maxContentWidth: number;
  isTwoPane: boolean;
  /** Text that shares a row at the normal size needs a line of its own. */
  isLargeText: boolean;
  /** A line holds few characters, because the phone is small or its text is enlarged. */
  isNarrow: boolean;
}

const minLargeFontScale = 1.5;
const minRegularWidth = 360;

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    maxContentWidth: width > height ? sizes.landscapeContentWidth : sizes.portraitContentWidth,
    isTwoPane: width >= sizes.twoPaneWindowWidth,
    isLargeText: fontScale >= minLargeFontScale,
    isNarrow: width / fontScale < minRegularWidth,
  };
}
