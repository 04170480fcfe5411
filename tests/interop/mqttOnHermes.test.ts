import { generate, type Packet } from 'mqtt-packet';

import { runOnHermes } from '../../bench/hermes/runOnHermes';
import { splitBytes } from '../../dev/testing/byteStreams';
import type runSession from './hermesEntries/mqttClient';
import type { SessionInput } from './hermesEntries/mqttClient';

function runSessionOnHermes(input: SessionInput) {
  return runOnHermes<Awaited<ReturnType<typeof runSession>>>(
    require.resolve('./hermesEntries/mqttClient'),
    input,
  );
}

function encodePackets(...packets: object[]) {
  return Buffer.concat(packets.map((packet) => generate(packet as Packet, { protocolVersion: 5 })));
}

function toHexChunks(stream: Buffer, chunkSize: number) {
  return splitBytes(stream, [chunkSize]).map((chunk) => Buffer.from(chunk).toString('hex'));
}

const STREAM = encodePackets(
  { cmd: 'publish', topic: 'Küche/💡', payload: 'Grüße', qos: 0, retain: true },
  { cmd: 'publish', topic: 'a b/%2F', payload: '', qos: 1, messageId: 1, properties: { contentType: 'ü' } },
  { cmd: 'publish', topic: '__proto__', payload: 'x'.repeat(200), qos: 2, messageId: 2 },
  { cmd: 'pubrel', messageId: 2, reasonCode: 0 },
);

test.each([1, 1_000])('stores messages that arrive in chunks of %i bytes', async (chunkSize) => {
  const { messages } = await runSessionOnHermes({ chunks: toHexChunks(STREAM, chunkSize) });

  expect(messages).toMatchObject([
    { topic: 'Küche/💡', payload: 'Grüße', qos: 0, retain: true },
    { topic: 'a b/%2F', payload: '', qos: 1, properties: { contentType: 'ü' } },
    { topic: '__proto__', size: 200, qos: 2 },
  ]);
});

test('acknowledges QoS 1 and 2', async () => {
  const { writtenHex } = await runSessionOnHermes({ chunks: toHexChunks(STREAM, 1_000) });

  expect(writtenHex).toBe(['40020001', '50020002', '70020002'].join(''));
});

test.each([
  ['65,535 bytes', '温'.repeat(21_845)],
  ['10,000 levels', Array(10_000).fill('a').join('/')],
])('stores a topic of %s', async (_, topic) => {
  const chunks = toHexChunks(encodePackets({ cmd: 'publish', topic }), 16_384);

  expect((await runSessionOnHermes({ chunks })).messages).toMatchObject([{ topic }]);
});

test('publishes the bytes that mqtt-packet encodes on Node', async () => {
  const properties = { userProperties: [{ key: 'ö', value: '温' }] };

  const { writtenHex } = await runSessionOnHermes({
    chunks: [],
    outgoingMessage: { topic: '💡', text: '€', properties },
  });

  const packet = { cmd: 'publish', topic: '💡', payload: '€', properties: { userProperties: { ö: '温' } } };
  expect(writtenHex).toBe(encodePackets(packet).toString('hex'));
});

test.each([
  ['a topic that is not UTF-8', '30040001ff00', 'malformedPacket'],
  ['a reserved packet type', '0000', 'malformedPacket'],
  ['DISCONNECT 0x8E', 'e0018e', 'sessionTakenOver'],
])('reports %s with its typed error', async (_, hex, expectedCode) => {
  expect((await runSessionOnHermes({ chunks: [hex] })).failureCode).toBe(expectedCode);
});
