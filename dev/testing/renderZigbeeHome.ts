import { act } from 'expo-router/testing-library';

import { getBrokerHref, getDeviceHref } from '../../src/components/navigation/routes';
import { createDeviceList } from '../sampleBroker/zigbee/bridgePayloads';
import { SAMPLE_DEVICES } from '../sampleBroker/zigbee/sampleDevices';
import { advanceTime, createPhoneApp, renderApp } from './renderApp';

const BASE_TOPIC = 'zigbee2mqtt';

/** Renders the Devices tab of a connected broker that has sent only its device list. */
export async function renderZigbeeHome(deviceNames: string[], { opensDevice = false } = {}) {
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  const devices = SAMPLE_DEVICES.filter(({ name }) => deviceNames.includes(name));

  /** Delivers a string as it is, and anything else as JSON. */
  async function deliverMessage(subtopic: string, content: unknown) {
    const text = typeof content === 'string' ? content : JSON.stringify(content);
    app.fakeBroker.deliverMessage(`${BASE_TOPIC}/${subtopic}`, text);
    await advanceTime();
  }

  await deliverMessage('bridge/devices', createDeviceList(devices));
  await renderApp(
    app,
    opensDevice
      ? getDeviceHref(broker.id, BASE_TOPIC, devices[0].ieeeAddress)
      : getBrokerHref(broker.id, { tab: 'devices' }),
  );

  return {
    app,
    deliverMessage,
    /** Returns what the app has published, as subtopics with parsed payloads. */
    listCommands: () =>
      app.fakeBroker.publishedMessages.map(({ topic, payload }) => [
        topic.slice(BASE_TOPIC.length + 1),
        JSON.parse(Buffer.from(payload).toString()),
      ]),
    disconnect: () => act(() => app.stores.connectionStore.getState().disconnect(broker.id)),
    async connect() {
      act(() => app.stores.connectionStore.getState().connect(broker.id));
      await advanceTime();
    },
  };
}
