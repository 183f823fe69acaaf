import { useWindowDimensions } from 'react-native';

/** How many captioned tiles fit across the screen at the user's text size. */
export function useColumns(): number {
  return useWindowDimensions().fontScale > 1.3 ? 2 : 3;
}
