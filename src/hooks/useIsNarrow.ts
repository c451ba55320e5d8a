import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True where the screen is too narrow for secondary text, given the user's font size. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
