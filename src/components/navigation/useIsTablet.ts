import { useWindowDimensions } from 'react-native';

import { useIsLowWindow } from './useIsLowWindow';

const MIN_TABLET_WIDTH = 700;

export const SIDEBAR_WIDTH = 270;

/** True when the window has room for the permanent sidebar. */
export function useIsTablet(): boolean {
  const { width } = useWindowDimensions();
  const isLowWindow = useIsLowWindow();
  return width >= MIN_TABLET_WIDTH && !isLowWindow;
}
