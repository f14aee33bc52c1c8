import { useWindowDimensions } from 'react-native';

/** `compact` is a phone in landscape. */
type HeightClass = 'compact' | 'regular' | 'tall';

const MIN_REGULAR_HEIGHT = 500;
const MIN_TALL_HEIGHT = 800;

export function useHeightClass(): HeightClass {
  const { width, height } = useWindowDimensions();
  if (width > height && height < MIN_REGULAR_HEIGHT) return 'compact';
  return height < MIN_TALL_HEIGHT ? 'regular' : 'tall';
}
