import { useWindowDimensions } from 'react-native';

import { SIDEBAR_WIDTH, useIsTablet } from '../navigation/useIsTablet';
import { useHasDetailsPane } from './useHasDetailsPane';

/** Returns the tree pane's width divided by the font scale, which tells how much text fits on a line. */
export function useTreePaneWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const sidebarWidth = useIsTablet() ? SIDEBAR_WIDTH : 0;
  const paneCount = useHasDetailsPane() ? 2 : 1;
  return (width - sidebarWidth) / paneCount / fontScale;
}
