import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { TextSpan } from '../../services/payloads/layout/rowSpans';
import { createThemedStyles } from '../theme/ThemeContext';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/tokens';

/**
 * Colors JSON tokens and search matches. Place it inside a text element or a text input. Plain text
 * and punctuation inherit that element's color and need no element of their own.
 */
export function HighlightedSpans({ spans }: { spans: readonly TextSpan[] }): ReactNode {
  const styles = useStyles();
  return spans.map(({ type, text, highlight }, index) => {
    const styleName = highlight ?? type;
    return styleName === 'plain' || styleName === 'punctuation' ? (
      text
    ) : (
      <Text key={index} style={styles[styleName]}>
        {text}
      </Text>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  key: { color: colors.jsonKey },
  string: { color: colors.jsonString },
  number: { color: colors.jsonNumber },
  literal: { color: colors.jsonLiteral },
  printableByte: { color: colors.jsonKey },
  zeroByte: { color: colors.textSecondary },
  match: { color: colors.text, backgroundColor: colors.searchHighlight },
  // Dark text on amber in both color schemes.
  activeMatch: { color: LIGHT_COLORS.text, backgroundColor: DARK_COLORS.warning },
}));
