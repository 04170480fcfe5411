import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../../services/formatting';
import { createThemedStyles } from '../theme/ThemeContext';
import { SPACING } from '../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface RetainedProgressProps {
  name: 'clearing' | 'restoring';
  doneCount: number;
  totalCount: number;
  onCancel: () => void;
}

export function RetainedProgress({
  name,
  doneCount,
  totalCount,
  onCancel,
}: RetainedProgressProps): ReactNode {
  const styles = useStyles();
  const title = name === 'clearing' ? 'Clearing' : 'Restoring';

  return (
    <EmptyState
      icon={name === 'clearing' ? 'trash-outline' : 'arrow-undo-outline'}
      title={title}
      message={`${formatNumber(doneCount)} of ${formatNumber(totalCount)}`}
    >
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={doneCount}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${(100 * doneCount) / totalCount}%` }]} />
      </View>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </EmptyState>
  );
}

const BAR_HEIGHT = 6;

const useStyles = createThemedStyles((colors) => ({
  track: { marginBottom: SPACING.lg, borderRadius: BAR_HEIGHT, backgroundColor: colors.border },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT, backgroundColor: colors.accent },
}));
