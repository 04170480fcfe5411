import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 700;
/** A phone in landscape is wide enough for the sidebar, but too low. */
const MIN_TABLET_HEIGHT = 500;

export const SIDEBAR_WIDTH = 270;

/** True when the window has room for the permanent sidebar. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
}
