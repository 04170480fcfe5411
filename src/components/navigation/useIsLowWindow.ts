import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 500;

/** True for a phone in landscape or in split screen, where bars must leave room for content. */
export function useIsLowWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
