import { useWindowDimensions } from 'react-native';

import { SIDEBAR_WIDTH, useIsTablet } from '../navigation/useIsTablet';

const MIN_PANE_WIDTH = 360;

/** True when the tree and a message's details fit side by side, next to the sidebar. */
export function useHasDetailsPane(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return useIsTablet() && width - SIDEBAR_WIDTH >= 2 * MIN_PANE_WIDTH * Math.max(1, fontScale);
}
