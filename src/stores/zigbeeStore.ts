import { createStore, type StoreApi } from 'zustand/vanilla';

import { createId } from '../services/identifiers';
import { waitForDelay } from '../services/waitForDelay';
import {
  createGetPayload,
  getGetTopic,
  getSetTopic,
  isCommandAnswered,
  isConfirmable,
} from '../services/zigbee2mqtt/commands';
import { getControlModel, listMainValues } from '../services/zigbee2mqtt/controlModel';
import { readDeviceReport } from '../services/zigbee2mqtt/deviceSnapshot';
import { getMember, getString } from '../services/zigbee2mqtt/jsonPayload';
import { ZigbeeError } from '../services/zigbee2mqtt/ZigbeeError';
import type { BridgeReference, BridgeRequest, Control, JsonValue, ZigbeeDevice } from '../types/zigbee2mqtt';
import { createJsonExchanger, type JsonExchangeContext } from './jsonExchanger';

export const DEVICE_TIMEOUT_MS = 10_000;
/** Removing a sleeping device makes the bridge wait for its own Zigbee timeout first. */
export const BRIDGE_TIMEOUT_MS = 30_000;
/** A Zigbee network carries only a few requests a second. */
export const REFRESH_INTERVAL_MS = 250;

export interface PendingCommand {
  readonly brokerId: string;
  readonly deviceTopic: string;
  readonly property: string;
  readonly value: JsonValue;
}

/** Every action rejects with a `ZigbeeError` or a `ConnectionFailure`, and none opens a connection. */
export interface ZigbeeState {
  /** The latest unanswered command for each property. */
  pendingCommands: readonly PendingCommand[];
  /** Resolves when the device reports the property, or once sent if the property is never reported. */
  setValue(brokerId: string, device: ZigbeeDevice, control: Control, value: JsonValue): Promise<void>;
  /** Requests the gettable ones of `controls`, and resolves when the device reports. */
  refreshValues(brokerId: string, device: ZigbeeDevice, controls: readonly Control[]): Promise<void>;
  /** Requests the main values of each device in turn, without waiting for the reports. */
  refreshDevices(brokerId: string, devices: readonly ZigbeeDevice[]): Promise<void>;
  /** Resolves when the bridge accepts the request. */
  sendRequest(bridge: BridgeReference, request: BridgeRequest): Promise<void>;
  dispose(): void;
}

function createDeviceTimeoutError(device: ZigbeeDevice): ZigbeeError {
  return new ZigbeeError('deviceTimeout', `no report on ${device.topic} within ${DEVICE_TIMEOUT_MS} ms`);
}

export function createZigbeeStore(context: JsonExchangeContext): StoreApi<ZigbeeState> {
  const { topicStore } = context;
  const { publishJson, exchangeMessages, dispose } = createJsonExchanger(context);

  return createStore<ZigbeeState>((set, get) => ({
    pendingCommands: [],

    async setValue(brokerId, device, control, value) {
      const { property } = control;
      const content = { [property]: value };
      if (!isConfirmable(control)) return publishJson(brokerId, getSetTopic(device), content);

      const report = readDeviceReport(topicStore.getState().getLiveReader(brokerId), device.topic);
      const previousValue = getMember(report?.values, property);
      const command = { brokerId, deviceTopic: device.topic, property, value };
      const otherCommands = get().pendingCommands.filter(
        (other) =>
          other.brokerId !== brokerId || other.deviceTopic !== device.topic || other.property !== property,
      );
      set({ pendingCommands: [...otherCommands, command] });
      try {
        const answer = await exchangeMessages(brokerId, {
          topic: getSetTopic(device),
          content,
          answerTopic: device.topic,
          isAnswer: (values) =>
            isCommandAnswered({
              previousValue,
              requestedValue: value,
              reportedValue: getMember(values, property),
            }),
          timeoutMs: DEVICE_TIMEOUT_MS,
        });
        const isSuperseded = !get().pendingCommands.includes(command);
        if (!answer && !isSuperseded) throw createDeviceTimeoutError(device);
      } finally {
        set({ pendingCommands: get().pendingCommands.filter((other) => other !== command) });
      }
    },

    async refreshValues(brokerId, device, controls) {
      const content = createGetPayload(controls);
      if (!content) return;
      const answer = await exchangeMessages(brokerId, {
        topic: getGetTopic(device),
        content,
        answerTopic: device.topic,
        isAnswer: () => true,
        timeoutMs: DEVICE_TIMEOUT_MS,
      });
      if (!answer) throw createDeviceTimeoutError(device);
    },

    async refreshDevices(brokerId, devices) {
      for (const device of devices) {
        const content = createGetPayload(listMainValues(getControlModel(device.definition)));
        if (!content) continue;
        await publishJson(brokerId, getGetTopic(device), content);
        await waitForDelay(REFRESH_INTERVAL_MS);
      }
    },

    async sendRequest({ brokerId, baseTopic }, { name, data }) {
      const transaction = createId();
      const response = await exchangeMessages(brokerId, {
        topic: `${baseTopic}/bridge/request/${name}`,
        content: { ...data, transaction },
        answerTopic: `${baseTopic}/bridge/response/${name}`,
        isAnswer: (content) => content.transaction === transaction,
        timeoutMs: BRIDGE_TIMEOUT_MS,
      });
      if (!response) {
        throw new ZigbeeError(
          'bridgeTimeout',
          `no response to request ${name} within ${BRIDGE_TIMEOUT_MS} ms`,
        );
      }
      if (response.status !== 'ok') {
        const message = `request ${name} returned status ${response.status}`;
        throw new ZigbeeError('bridgeRefused', message, getString(response.error));
      }
    },

    dispose,
  }));
}
