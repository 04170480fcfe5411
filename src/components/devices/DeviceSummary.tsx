import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getControlModel, listPrimaryControls } from '../../services/zigbee2mqtt/controlModel';
import type { BridgeReference, DeviceSnapshot } from '../../types/zigbee2mqtt';
import { SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge, BadgeRow } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ROW_PADDING } from '../ui/Row';
import { DeviceIcon } from './DeviceIcon';
import { ProblemBadges } from './ProblemBadges';
import { RefreshButton } from './RefreshButton';
import { StaleNote } from './StaleNote';
import { useIsBridgeReachable } from './useBridge';
import { getLastSeenPrefix, useLastSeenText } from './useLastSeenText';

const ICON_SIZE = 52;

export function DeviceSummary({
  bridge,
  snapshot,
}: {
  bridge: BridgeReference;
  snapshot: DeviceSnapshot;
}): ReactNode {
  const { device, report, isStale, availability, problems } = snapshot;
  const lastSeenText = useLastSeenText(report);
  const isOnline = useIsBridgeReachable(bridge) && availability === 'online';
  const controls = listPrimaryControls(getControlModel(device.definition));

  return (
    <Card style={styles.card}>
      <DeviceIcon snapshot={snapshot} size={ICON_SIZE} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {device.definition?.description ?? 'Unidentified device'}
        </AppText>
        {isStale ? (
          <StaleNote report={report} />
        ) : (
          <AppText variant="secondary" isTabular>
            {report ? `${getLastSeenPrefix(report)} ${lastSeenText}` : 'State unknown: no report yet'}
          </AppText>
        )}
        {(isOnline || problems.length > 0 || device.isDisabled) && (
          <View style={styles.badges}>
            <BadgeRow>
              {isOnline && <Badge label="Online" tone="success" />}
              {device.isDisabled && <Badge label="Disabled" />}
              <ProblemBadges snapshot={snapshot} />
            </BadgeRow>
          </View>
        )}
      </View>
      <RefreshButton bridge={bridge} device={device} controls={controls} label="Refresh" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: ROW_PADDING,
    paddingRight: SPACING.sm,
  },
  labels: { flex: 1 },
  badges: { paddingTop: 6 },
});
