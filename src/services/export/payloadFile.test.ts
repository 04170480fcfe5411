import { gzipSync } from 'node:zlib';

import { createMessage } from '../../../dev/testing/createMessage';
import { EXAMPLE_IMAGES } from '../../../dev/testing/decoders/imageExamples';
import { createPayloadFile } from './payloadFile';

const receivedAt = new Date(2024, 4, 1, 9, 41).getTime();

test('holds the whole payload unchanged', () => {
  const payload = new Uint8Array(2_000_000).fill(7);

  expect(createPayloadFile(createMessage({ payload })).chunks[0]).toBe(payload);
});

test.each([
  ['json', Buffer.from('{"a":1}')],
  ['txt', Buffer.from('ON')],
  ['bin', Uint8Array.of(0, 255)],
  ['jpg', EXAMPLE_IMAGES.jpeg],
  ['gz', gzipSync('a')],
])('uses the extension %s for such content', (extension, payload) => {
  expect(createPayloadFile(createMessage({ payload, receivedAt })).name).toBe(
    `sensor-20240501-094100.${extension}`,
  );
});

test.each([
  ['zigbee2mqtt/Küche lamp', 'zigbee2mqtt-Küche-lamp'],
  ['../../a\\b:%2F?', 'a-b-2F'],
  ['/', 'messages'],
  ['水'.repeat(1_000), '水'.repeat(60)],
])('derives a safe file name from topic %#', (topic, expectedStem) => {
  expect(createPayloadFile(createMessage({ topic, receivedAt })).name).toBe(
    `${expectedStem}-20240501-094100.txt`,
  );
});
