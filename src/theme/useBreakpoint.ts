import { useWindowDimensions } from 'react-native';
import { layout } from './scales';

export function useBreakpoint() {
  const { width, height } = useWindowDimensions();
  return {
    narrow: width < layout.narrowBelow,
    wide: width >= layout.wideFrom,
    short: height < layout.shortBelow,
  };
}
