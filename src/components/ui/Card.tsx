import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/ThemeContext';
import { RADIUS } from '../theme/tokens';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
