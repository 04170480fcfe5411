import { useState } from 'react';

import { toConnectionFailure } from '../../services/mqtt/MqttError';
import { ZigbeeError } from '../../services/zigbee2mqtt/ZigbeeError';
import type { ZigbeeState } from '../../stores/zigbeeStore';
import type { Broker } from '../../types/broker';
import { useAppStores } from '../app/useAppStore';
import { describeFailure } from '../connection/describeFailure';
import { useToast } from '../dialogs/useToast';

type ZigbeeAction = (zigbee: ZigbeeState) => Promise<void>;

export interface ActionFailure {
  message: string;
  isRefusedByBridge: boolean;
}

interface ZigbeeActionRunner {
  isRunning: boolean;
  /** Resolves with the failure in the user's words, or with `undefined` on success. */
  attemptAction(action: ZigbeeAction): Promise<ActionFailure | undefined>;
  /** Shows a failure as a toast. Resolves with whether the action succeeded. */
  runAction(action: ZigbeeAction): Promise<boolean>;
}

function describeError(error: unknown, subject: string, broker: Broker | undefined): string {
  if (!(error instanceof ZigbeeError)) {
    if (!broker) return 'This broker has been deleted.';
    const { title, detail } = describeFailure(toConnectionFailure(error), broker);
    return `${title}. ${detail}`;
  }
  switch (error.code) {
    case 'deviceTimeout':
      return `${subject} did not answer. It may be asleep or out of range.`;
    case 'bridgeTimeout':
      return 'Zigbee2MQTT did not answer. Check that it is running and that you subscribe to its topics.';
    case 'bridgeRefused':
      return error.bridgeMessage ? `Zigbee2MQTT says: ${error.bridgeMessage}` : 'Zigbee2MQTT refused this.';
  }
}

/** Runs actions of the Zigbee store. `subject` names the device in a failure message. */
export function useZigbeeAction(brokerId: string, subject = 'The device'): ZigbeeActionRunner {
  const { brokerStore, topicStore, zigbeeStore } = useAppStores();
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);

  async function attemptAction(action: ZigbeeAction): Promise<ActionFailure | undefined> {
    // A paused view would hide the result.
    topicStore.getState().resume(brokerId);
    setIsRunning(true);
    const failure = await action(zigbeeStore.getState()).then(
      () => undefined,
      (error: unknown) => ({
        message: describeError(
          error,
          subject,
          brokerStore.getState().brokers.find(({ id }) => id === brokerId),
        ),
        isRefusedByBridge: error instanceof ZigbeeError && error.code === 'bridgeRefused',
      }),
    );
    setIsRunning(false);
    return failure;
  }

  async function runAction(action: ZigbeeAction): Promise<boolean> {
    const failure = await attemptAction(action);
    if (failure) showToast({ tone: 'error', message: failure.message });
    return !failure;
  }

  return { isRunning, attemptAction, runAction };
}
