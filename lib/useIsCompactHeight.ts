import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 660;

/** True on a short phone, or where large text makes a taller one as crowded. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
