import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../services/formatting';
import { createPermitJoinRequest } from '../../services/zigbee2mqtt/commands';
import { listRefreshableDevices } from '../../services/zigbee2mqtt/deviceSnapshot';
import type { Availability, BridgeReference, ZigbeeDevice } from '../../types/zigbee2mqtt';
import { SPACING, type Tone } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card, Divider } from '../ui/Card';
import { Row, ROW_PADDING } from '../ui/Row';
import { StatusDot } from '../ui/StatusDot';
import { useClock } from '../ui/useClock';
import { BridgeOfflineBanner } from './DeviceBanner';
import { JoinEventRows } from './JoinEventRows';
import { useBridgeStatus, useConnectedAt, useIsBridgeReachable, useSelectedDevices } from './useBridge';
import { useZigbeeAction } from './useZigbeeAction';

const STATUS_LABELS: Record<Availability, { label: string; tone: Tone }> = {
  online: { label: 'Online', tone: 'success' },
  offline: { label: 'Offline', tone: 'error' },
  unknown: { label: 'State unknown', tone: 'neutral' },
};

interface BridgeCardProps {
  bridge: BridgeReference;
  devices: readonly ZigbeeDevice[];
}

function JoiningRow({ endsAt }: { endsAt: number | undefined }): ReactNode {
  const remainingSec = useClock((nowMs) => Math.ceil(((endsAt ?? 0) - nowMs) / 1_000), endsAt !== undefined);
  const countdown = `${Math.floor(remainingSec / 60)}:${String(remainingSec % 60).padStart(2, '0')}`;
  return (
    <>
      <Divider />
      <Row icon="radio-outline" label="Joining is allowed" detail="Put the new device in pairing mode.">
        {remainingSec > 0 && (
          <AppText role="timer" variant="heading" color="accent" isTabular>
            {countdown}
          </AppText>
        )}
      </Row>
    </>
  );
}

/** Zigbee2MQTT does not retain states by default, so a new connection starts without them. */
function RefreshRow({ bridge: { brokerId }, devices }: BridgeCardProps): ReactNode {
  const refreshableDevices = useSelectedDevices(brokerId, devices, listRefreshableDevices);
  const { isRunning, runAction } = useZigbeeAction(brokerId);
  // A single device has its own button.
  if (refreshableDevices.length < 2) return null;
  return (
    <>
      <Divider />
      <Row label="No current state" detail={formatCount(refreshableDevices.length, 'powered device')}>
        <Button
          label="Refresh all"
          variant="plain"
          isBusy={isRunning}
          onPress={() => runAction((zigbee) => zigbee.refreshDevices(brokerId, refreshableDevices))}
        />
      </Row>
    </>
  );
}

export function BridgeCard({ bridge, devices }: BridgeCardProps): ReactNode {
  const status = useBridgeStatus(bridge);
  const connectedAt = useConnectedAt(bridge.brokerId);
  const isReachable = useIsBridgeReachable(bridge);
  const { isRunning, runAction } = useZigbeeAction(bridge.brokerId);
  const { label, tone } = STATUS_LABELS[connectedAt === undefined ? 'unknown' : status.availability];
  const isJoiningAllowed = isReachable && status.isJoiningAllowed;
  const details = [
    status.version && `Version ${status.version}`,
    status.channel && `channel ${status.channel}`,
  ];

  return (
    <>
      <Card>
        <View style={styles.header}>
          <View style={styles.labels}>
            <AppText role="heading" variant="bodyStrong">
              Zigbee2MQTT
            </AppText>
            <View style={styles.statusLine}>
              <StatusDot tone={tone} />
              <AppText
                variant="secondary"
                style={styles.statusText}
              >{`${label} · ${formatCount(devices.length, 'device')}`}</AppText>
            </View>
            {details.some(Boolean) && (
              <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
            )}
          </View>
          <Button
            label={isJoiningAllowed ? 'Stop joining' : 'Allow joining'}
            variant={isJoiningAllowed ? 'neutral' : 'secondary'}
            disabled={!isReachable}
            isBusy={isRunning}
            onPress={() =>
              runAction((zigbee) => zigbee.sendRequest(bridge, createPermitJoinRequest(!isJoiningAllowed)))
            }
            style={styles.button}
          />
        </View>
        {isJoiningAllowed && <JoiningRow endsAt={status.joiningEndsAt} />}
        {connectedAt !== undefined && (
          <JoinEventRows
            bridge={bridge}
            since={connectedAt}
            getDeviceName={(ieeeAddress) =>
              devices.find((device) => device.ieeeAddress === ieeeAddress)?.name
            }
          />
        )}
        {isReachable && <RefreshRow bridge={bridge} devices={devices} />}
      </Card>
      {connectedAt !== undefined && !isReachable && <BridgeOfflineBanner />}
      {isReachable && status.isRestartRequired && (
        <Banner tone="warning">Restart Zigbee2MQTT to apply its changed settings.</Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: ROW_PADDING,
  },
  labels: { flexGrow: 1_000, flexShrink: 1, flexBasis: 170 },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusText: { flexShrink: 1 },
  button: { flexGrow: 1 },
});
