import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '../ui/AppText';
import { useRowMetrics } from './useRowMetrics';

/** Monospaced text at the size of a payload row. */
export function RowText({ style, ...textProps }: AppTextProps): ReactNode {
  const { fontSize, rowHeight } = useRowMetrics();
  return (
    <AppText
      variant="mono"
      allowFontScaling={false}
      style={[{ fontSize, lineHeight: rowHeight, textAlign: 'left' }, style]}
      {...textProps}
    />
  );
}
