import { createTestApp, type TestApp } from '../../dev/testing/createTestApp';
import { createDraft, createDraftProperties } from '../../src/services/publishing/createDraft';
import type { MqttVersion } from '../../src/types/mqtt';
import type { PublishDraft } from '../../src/types/templates';
import { startMosquitto } from './support/mosquitto';
import { startMosquittoSub } from './support/mosquittoClients';

const TOPIC = 'home/Küche %2F/set ';

let app: TestApp;
let mosquitto: Awaited<ReturnType<typeof startMosquitto>>;

async function setUpBroker(options?: Parameters<typeof startMosquitto>[0]) {
  [app, mosquitto] = await Promise.all([createTestApp(), startMosquitto(options)]);
}

afterEach(async () => {
  app.dispose();
  await mosquitto.close();
});

async function createBrokerDraft(fields: Partial<PublishDraft>, mqttVersion: MqttVersion = '5') {
  const { id } = await app.addBroker({ port: mosquitto.ports.tcp, mqttVersion, subscriptions: [] });
  return { ...createDraft(id, TOPIC), ...fields };
}

function sendDraft(draft: PublishDraft) {
  return app.stores.publishStore.getState().sendDraft(draft);
}

/** Returns the first message that mosquitto_sub receives after `publish` is called. */
async function receiveMessage(publish: () => Promise<unknown>) {
  const { messages } = await startMosquittoSub({
    port: mosquitto.ports.tcp,
    topic: '#',
    qos: 2,
    extraArguments: ['--retain-as-published'],
  });
  await publish();
  return (await messages)[0];
}

describe('mosquitto_sub receives', () => {
  beforeEach(() => setUpBroker());

  describe.each(['3.1.1', '5'] as const)('over MQTT %s', (mqttVersion) => {
    test.each([
      ['text', 'utf8', 'Grüße €\r\n', '4772c3bcc39f6520e282ac0d0a', 0, false],
      ['text', 'latin1', 'Grüße', '4772fcdf65', 1, true],
      ['json', 'utf8', '{ "ü":5.0}', '7b2022c3bc223a352e307d', 2, false],
      ['json', 'latin1', '["ü"]\n', '5b22fc225d0a', 0, true],
      ['hex', 'utf8', '00 FF 10', '00ff10', 1, false],
      ['hex', 'latin1', '0xAB, 0xCD', 'abcd', 2, true],
      ['text', 'utf8', '', '', 1, false],
    ] as const)(
      'the bytes, QoS and retain flag of %s in %s: %j',
      async (mode, encoding, payload, expectedHex, qos, retain) => {
        const draft = await createBrokerDraft({ mode, encoding, payload, qos, retain }, mqttVersion);

        const message = await receiveMessage(() => sendDraft(draft));

        expect(message).toMatchObject({
          topic: TOPIC,
          payload: Buffer.from(expectedHex, 'hex'),
          qos,
          retain,
        });
      },
    );
  });

  test.each([
    ['text', 'request-7'],
    ['hex', '72 65 71 75 65 73 74 2D 37'],
  ] as const)(
    'the MQTT 5 properties, with correlation data as %s',
    async (correlationDataMode, correlationData) => {
      const userProperties = ['b=1', '1=2', 'b=3'].map(([key, , value]) => ({ key, value }));
      const properties = {
        ...createDraftProperties({ contentType: 'text/plain', responseTopic: 'replies/1', userProperties }),
        correlationData,
        correlationDataMode,
        messageExpirySec: '3600',
      };
      const draft = await createBrokerDraft({ properties });

      expect(await receiveMessage(() => sendDraft(draft))).toMatchObject({
        contentType: 'text/plain',
        responseTopic: 'replies/1',
        correlationData: 'request-7',
        // The broker subtracts the whole seconds for which it held the message.
        messageExpirySec: expect.closeTo(3_600, -2),
        userProperties: 'b:1 1:2 b:3',
      });
    },
  );

  test('a 64 KB QoS 0 shortcut, whose connection closes right after it', async () => {
    const draft = await createBrokerDraft({ mode: 'hex', payload: 'A5'.repeat(65_536) });
    const template = await app.stores.templateStore.getState().saveTemplate({ name: 'Frame', draft });

    const message = await receiveMessage(() =>
      app.stores.shortcutStore.getState().runShortcut('run', template),
    );

    expect(message.payload.equals(Buffer.alloc(65_536, 0xa5))).toBe(true);
  });
});

test.each([
  [{}, { qos: 1 }, { result: 'acknowledgedWithoutSubscribers' }],
  [{ deniedFilters: ['home/#'] }, { qos: 1 }, { failure: { code: 'publishRefused', reasonCode: 0x87 } }],
  [{ deniedFilters: ['home/#'] }, { qos: 2 }, { failure: { code: 'publishRefused', reasonCode: 0x87 } }],
  [
    { configLines: ['max_packet_size 200'] },
    { payload: 'x'.repeat(200) },
    { failure: { code: 'packetTooLarge', limit: 200 } },
  ],
  [
    { configLines: ['retain_available false'] },
    { retain: true },
    { failure: { code: 'retainNotSupported' } },
  ],
  [
    { listeners: { tcp: { configLines: ['max_qos 1'] } } },
    { qos: 2 },
    { failure: { code: 'qosNotSupported', limit: 1 } },
  ],
])('Mosquitto with %j answers the draft %#', async (options, fields, expectedOutcome) => {
  await setUpBroker(options);

  expect(await sendDraft(await createBrokerDraft(fields as Partial<PublishDraft>))).toMatchObject(
    expectedOutcome,
  );
});
