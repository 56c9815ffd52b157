import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/tokens';

export interface WindowLayout {
  maxContentWidth: number;
  isTwoPane: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height } = useWindowDimensions();
  return {
    maxContentWidth: width > height ? sizes.landscapeContentWidth : sizes.portraitContentWidth,
    isTwoPane: width >= sizes.twoPaneWindowWidth,
  };
}
