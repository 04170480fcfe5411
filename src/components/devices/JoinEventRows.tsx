import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { getBridgeEventTopic, listJoinEvents } from '../../services/zigbee2mqtt/bridgeStatus';
import type { BridgeReference, JoinEvent } from '../../types/zigbee2mqtt';
import { getDeviceHref } from '../navigation/routes';
import { useReaderSelection } from '../topics/useTopicReader';
import { Divider } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

const MAX_EVENT_COUNT = 3;

const STAGES: Record<JoinEvent['stage'], { text: string; icon: IconName }> = {
  joined: { text: 'Joined', icon: 'enter-outline' },
  interviewing: { text: 'Being set up. Keep it awake and close by.', icon: 'hourglass-outline' },
  ready: { text: 'Ready', icon: 'checkmark-circle-outline' },
  unsupported: { text: 'Joined, but Zigbee2MQTT does not support it', icon: 'help-circle-outline' },
  failed: { text: 'Set-up failed. Pair it again.', icon: 'alert-circle-outline' },
  left: { text: 'Left the network', icon: 'exit-outline' },
};

interface JoinEventRowsProps {
  bridge: BridgeReference;
  /** Epoch milliseconds. Earlier events are omitted. */
  since: number;
  getDeviceName(ieeeAddress: string): string | undefined;
}

/** The devices that most recently joined or left. */
export function JoinEventRows({
  bridge: { brokerId, baseTopic },
  since,
  getDeviceName,
}: JoinEventRowsProps): ReactNode {
  const history = useReaderSelection(
    brokerId,
    useShallow((reader) => reader.getHistory(getBridgeEventTopic(baseTopic))),
  );

  return listJoinEvents(history, since)
    .slice(0, MAX_EVENT_COUNT)
    .map(({ ieeeAddress, name, stage, product }) => {
      const currentName = getDeviceName(ieeeAddress);
      // A device that the user has removed leaves no event of its own.
      if (currentName === undefined && stage === 'ready') return null;
      return (
        <Fragment key={ieeeAddress}>
          <Divider />
          <Row
            icon={STAGES[stage].icon}
            label={currentName ?? name}
            detail={[STAGES[stage].text, product].filter(Boolean).join(' · ')}
            onPress={
              currentName === undefined
                ? undefined
                : () => router.push(getDeviceHref(brokerId, baseTopic, ieeeAddress))
            }
          />
        </Fragment>
      );
    });
}
