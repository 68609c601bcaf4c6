import { useWindowDimensions } from 'react-native';

const MAX_HEIGHT_FRACTION = 0.85;

/** In points, because on iOS Paper's Surface would resolve a percentage against its own wrapper. */
export function useMaxOverlayHeight(): number {
  return useWindowDimensions().height * MAX_HEIGHT_FRACTION;
}
