import {useWindowDimensions} from 'react-native';

export function useIsShort(): boolean {
  return useWindowDimensions().height < 600;
}

/** A phone held sideways, or an iPad in a narrow split, is not wide. */
export function useIsWide(): boolean {
  const {width} = useWindowDimensions();
  return !useIsShort() && width >= 700;
}

export function useIsSideways(): boolean {
  const {width, height} = useWindowDimensions();
  return useIsShort() && width > height;
}
