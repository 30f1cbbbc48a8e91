import {useWindowDimensions} from 'react-native';

interface Shape {
  landscape: boolean;
  /** Too low for full-size parts and a pad big enough to slap. */
  low: boolean;
}

export function useShape(): Shape {
  const {width, height, fontScale} = useWindowDimensions();
  return {landscape: width > height, low: height / fontScale < 720};
}
