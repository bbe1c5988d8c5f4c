import { useWindowDimensions } from 'react-native';

/** In a taller window, artwork would outgrow the page's width. */
const MAX_PHONE_HEIGHT = 960;
const MAX_PHONE_ASPECT_RATIO = 2.2;

/** A share of the window's height, as far as the window has the proportions of a phone. */
export function useArtworkSize(heightRatio: number): number {
  const { width, height } = useWindowDimensions();
  return Math.round(
    Math.min(height, width * MAX_PHONE_ASPECT_RATIO, MAX_PHONE_HEIGHT) * heightRatio,
  );
}
