import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { MAX_CHROME_FONT_SCALE, RADIUS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL = 'Search topics and payloads';
/** Below this window width, in points at the default text size, the label would be cut off. */
const MIN_FULL_LABEL_WIDTH = 385;

/** Looks like a search field, fills a `BottomBar` and opens the search screen. */
export function SearchButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable aria-label={LABEL} feedback="highlight" onPress={onPress} style={styles.button}>
      <Icon name="search" />
      <AppText
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {width / fontScale < MIN_FULL_LABEL_WIDTH ? 'Search' : LABEL}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  label: { flex: 1 },
}));
