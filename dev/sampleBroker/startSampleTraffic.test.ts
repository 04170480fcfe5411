import { connectAsync } from 'mqtt';

import { startBroker } from './startBroker';
import { startSampleTraffic } from './startSampleTraffic';

let broker;
let stopTraffic;
let client;

function receivePayload(topic, isExpected = () => true) {
  return new Promise((resolve) => {
    client.on('message', (receivedTopic, payload) => {
      if (receivedTopic === topic && isExpected(payload)) resolve(payload);
    });
    client.subscribe(topic);
  });
}

beforeEach(async () => {
  broker = await startBroker();
  stopTraffic = await startSampleTraffic(broker);
  client = await connectAsync(`mqtt://127.0.0.1:${broker.ports.tcp}`);
});

afterEach(async () => {
  stopTraffic();
  await client.endAsync(true);
  await broker.close();
});

test.each([
  ['zigbee2mqtt/Kitchen climate', /"temperature":2\d/],
  ['solar/inverter/power', /^[\d.]+$/],
  ['meters/0041/frame', /METR/],
  ['$SYS/broker/uptime', /^\d+ seconds$/],
])('publishes %s', async (topic, expectedPattern) => {
  expect((await receivePayload(topic)).toString()).toMatch(expectedPattern);
});

test('reports the new state of a device after a set command', async () => {
  const report = receivePayload('zigbee2mqtt/Desk lamp', (payload) => payload.includes('OFF'));

  client.publish('zigbee2mqtt/Desk lamp/set', '{"state":"TOGGLE"}');

  expect(JSON.parse(await report)).toMatchObject({ state: 'OFF', brightness: 184 });
});
