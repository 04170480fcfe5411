import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { RADIUS, SPACING } from '../theme/tokens';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card whose rows are the items of a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.md,
  },
}));
