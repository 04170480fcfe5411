import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const ROW_MIN_HEIGHT = 50;
export const ROW_PADDING = 14;

interface RowProps {
  label: string;
  labelColor?: ColorName;
  /** A second line under the label. */
  detail?: string;
  /** Text at the trailing edge. */
  value?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress` and the default `labelColor`. */
  hasChevron?: boolean;
  /** A control at the trailing edge. It wraps under the label when there is no room. */
  children?: ReactNode;
}

/** One line of a `Section`. */
export function Row({
  label,
  labelColor,
  detail,
  value,
  icon,
  onPress,
  hasChevron = onPress !== undefined && labelColor === undefined,
  children,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={labelColor ?? 'accent'} />}
      <View style={[styles.wrappingContent, value !== undefined && styles.contentWithValue]}>
        <View
          style={[
            styles.labels,
            value === undefined && styles.paddedLabels,
            detail !== undefined && styles.labelsWithDetail,
          ]}
        >
          <AppText color={labelColor}>{label}</AppText>
          {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" numberOfLines={3} style={styles.value}>
            {value}
          </AppText>
        )}
        {children}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={17} />}
    </>
  );

  return onPress ? (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 3,
  },
  wrappingContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  contentWithValue: { paddingVertical: SPACING.sm },
  labels: { flexGrow: 1, flexShrink: 1 },
  paddedLabels: { paddingVertical: SPACING.sm },
  labelsWithDetail: { flexBasis: 120 },
  value: { flexShrink: 1 },
});
