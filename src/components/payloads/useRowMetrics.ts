import { useWindowDimensions } from 'react-native';

import { MONO_CHARACTER_WIDTH_EM, TEXT_STYLES } from '../theme/tokens';

const BASE_ROW_HEIGHT = 22;

export interface RowMetrics {
  readonly fontSize: number;
  readonly rowHeight: number;
  readonly characterWidth: number;
}

/** Rows apply the system's text size themselves, since wrapping and scrolling need exact sizes. */
export function useRowMetrics(): RowMetrics {
  const { fontScale } = useWindowDimensions();
  const fontSize = Math.round(TEXT_STYLES.mono.fontSize * fontScale);
  return {
    fontSize,
    rowHeight: Math.round(BASE_ROW_HEIGHT * fontScale),
    characterWidth: fontSize * MONO_CHARACTER_WIDTH_EM,
  };
}
