import {useWindowDimensions} from 'react-native';

/** True for a phone on its side, where a picture as wide as the column would not fit. */
export function useIsLowWindow() {
  const {width, height} = useWindowDimensions();
  return width > height && height < 560;
}
