import { useWindowDimensions } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '../theme/tokens';

/** True when the system's text size leaves no room for a second column beside a text. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;
}
