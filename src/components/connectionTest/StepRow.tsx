import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { formatNumber } from '../../services/formatting';
import type { TestReport, TestStep } from '../../types/connectionTest';
import { isUnverified } from '../brokers/SecurityBadge';
import { useColors } from '../theme/ThemeContext';
import { type ColorName, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { ROW_PADDING } from '../ui/Row';
import { useHasLargeText } from '../ui/useHasLargeText';
import { useLiveAnnouncement } from '../ui/useLiveAnnouncement';
import { describeStep } from './describeStep';

const ICON_SIZE = 22;

/** The height of a row with one line of detail, so that the list does not jump as results arrive. */
const ROW_MIN_HEIGHT = 62;

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

const APPEARANCES: Record<TestStep['status'], StatusAppearance> = {
  pending: { label: 'Waiting', icon: 'ellipse-outline', color: 'textSecondary' },
  running: { label: 'Running', icon: 'ellipse-outline', color: 'accent' },
  passed: { label: 'Passed', icon: 'checkmark-circle', color: 'success' },
  failed: { label: 'Failed', icon: 'close-circle', color: 'error' },
  skipped: { label: 'Skipped', icon: 'ellipse-outline', color: 'textSecondary' },
};

const INSECURE_APPEARANCE: StatusAppearance = { label: 'Insecure', icon: 'lock-open', color: 'error' };

export function StepRow({ step, report }: { step: TestStep; report: TestReport }): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { kind, status, durationMs } = step;
  const { title, cause, detail } = describeStep(step, report);
  const isInsecure = kind === 'certificate' && status === 'passed' && isUnverified(report.settings);
  const { label, icon, color } = isInsecure ? INSECURE_APPEARANCE : APPEARANCES[status];
  const duration = durationMs !== undefined && kind !== 'network' && (
    <AppText variant="secondary" isTabular>{`${formatNumber(durationMs)} ms`}</AppText>
  );
  useLiveAnnouncement(cause);

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={`${title}: ${label}`} style={styles.status}>
        {status === 'running' ? (
          <ActivityIndicator color={colors[color]} aria-hidden />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={color} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {title}
        </AppText>
        {cause !== undefined && (
          <AppText role="alert" aria-live="polite" variant="label" color="error">
            {cause}
          </AppText>
        )}
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        {hasLargeText && duration}
      </View>
      {!hasLargeText && duration}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: ROW_MIN_HEIGHT,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 10,
  },
  status: { width: ICON_SIZE, alignItems: 'center' },
  texts: { flex: 1, gap: SPACING.xs / 2 },
});
