import { encode as encodeMessagePack } from '@msgpack/msgpack';
import { encode as encodeCbor } from 'cbor2/encoder';
import { gzipSync } from 'node:zlib';

import { ENCODED_TOPICS } from '../../dev/sampleBroker/encodedTraffic';
import { EXAMPLE_IMAGES } from '../../dev/testing/decoders/imageExamples';
import { expect, readClipboard } from './support/fixtures';
import { getPayloadContent } from './support/topicDetails';
import { chooseMessageAction, receiveSharedFile, selectTab, test, touchChart } from './support/topicHistory';
import { chooseBrokerAction, getTopicRow } from './support/topicTree';

const getChange = (page, name) => page.getByRole('group', { name, exact: true });
const createSample = (topic) => ENCODED_TOPICS[topic].createPayload(0);

test.describe('Changes', () => {
  for (const [kind, previousContent, content, expectedChange] of [
    [
      'JSON by key',
      '{"color":{"x":1},"on":true}',
      '{"color":{"x":2},"on":true}',
      'color.x changed from 1 to 2',
    ],
    ['text by line', 'first\nsecond', 'first\nsecond\nthird', 'Line 3 added third'],
    ['binary by byte', Uint8Array.of(0, 1, 2), Uint8Array.of(0, 255, 2), 'Offset 0001 changed from 01 to FF'],
  ] as const) {
    test(`compares ${kind}`, async ({ page, openHistory }) => {
      await openHistory('sensor', [previousContent, content]);

      await selectTab(page, 'Changes');

      await expect(getChange(page, expectedChange)).toBeVisible();
    });
  }
});

test.describe('Chart', () => {
  test('follows arriving messages', async ({ page, broker, openHistory }) => {
    await openHistory('sensor', ['{"temperature":20.0}', '{"temperature":21.5}']);
    await selectTab(page, 'Chart');
    await expect(page.getByText('min 20.0 · max 21.5')).toBeVisible();

    await broker.publish('sensor', '{"temperature":19.2}');

    await expect(page.getByText('min 19.2 · max 21.5')).toBeVisible();
  });

  test('reads the touched value', async ({ page, broker, openHistory }) => {
    await openHistory('sensor', ['20 °C']);
    await selectTab(page, 'Chart');
    await broker.publish('sensor', '25 °C');
    await expect(page.getByText('min 20 · max 25')).toBeVisible();

    await touchChart(page, 'Chart of value', 0.1);

    await expect(page.getByText(/^20 °C at \d\d:\d\d:\d\d$/)).toBeVisible();
  });
});

test.describe('decoders', () => {
  for (const [format, bytes] of Object.entries(EXAMPLE_IMAGES)) {
    test(`a ${format} image opens as a picture`, async ({ page, openHistory }) => {
      await openHistory('camera', [bytes]);

      await expect(page.locator(`img[src^="data:image/${format}"]`)).toHaveJSProperty('naturalWidth', 3);
    });
  }

  for (const [label, topic, expectedText] of [
    ['gzip', 'gateway/report', '"hostname": "gateway"'],
    ['Sparkplug B', 'spBv1.0/plant/DDATA/line-1/pump', '"Flow rate"'],
  ]) {
    test(`${label} is decoded unasked`, async ({ page, openHistory }) => {
      await openHistory(topic, [createSample(topic)]);

      await expect(getPayloadContent(page)).toContainText(expectedText);
    });
  }

  for (const [label, topic, expectedText] of [
    ['CBOR', 'greenhouse/soil/cbor', '"serial": 9007199254740993'],
    ['MessagePack', 'vehicles/van/msgpack', '"speed": 48'],
    ['Protobuf', 'garage/charger/protobuf', '"2": 9007199254740993'],
  ]) {
    test(`${label} is offered beside the hex view`, async ({ page, openHistory }) => {
      await openHistory(topic, [createSample(topic)]);
      await expect(page.getByRole('radio', { name: 'Hex' })).toBeChecked();

      await page.getByRole('radio', { name: label }).click();

      await expect(getPayloadContent(page)).toContainText(expectedText);
    });
  }

  test('a gzip bomb is refused with its reason, above the hex view', async ({ page, openHistory }) => {
    await openHistory('archive', [gzipSync(Buffer.alloc(100 * 1024 * 1024))]);

    await expect(page.getByText('it would unpack to more than 16 MB')).toBeVisible();
    await expect(getPayloadContent(page)).toContainText('1F 8B 08');
  });

  test('search finds a decoded value', async ({ page, openHistory }) => {
    await openHistory('sensor', [encodeMessagePack({ speed: 48_000 })]);
    await page.getByRole('radio', { name: 'MessagePack' }).click();

    await page.getByRole('button', { name: 'Search payload' }).click();
    await page.getByRole('textbox', { name: 'Find in payload' }).fill('48000');

    await expect(page.getByText('1 of 1', { exact: true })).toBeVisible();
  });

  test('copy gives the decoded JSON with exact integers', async ({ page, openHistory }) => {
    await openHistory('sensor', [encodeCbor({ id: 2n ** 64n - 1n })]);
    await page.getByRole('radio', { name: 'CBOR' }).click();

    await page.getByRole('button', { name: 'Copy payload' }).click();

    await expect.poll(() => readClipboard(page)).toBe('{"id":18446744073709551615}');
  });

  test('Changes compares decoded values', async ({ page, openHistory }) => {
    await openHistory('sensor', [encodeCbor({ level: 3 }), encodeCbor({ level: 8 })]);
    await page.getByRole('radio', { name: 'CBOR' }).click();

    await selectTab(page, 'Changes');

    await expect(getChange(page, 'level changed from 3 to 8')).toBeVisible();
  });

  test('Chart plots decoded values', async ({ page, openHistory }) => {
    await openHistory('sensor', [gzipSync('{"level":3}'), gzipSync('{"level":8}')]);

    await selectTab(page, 'Chart');

    await expect(page.getByText('min 3 · max 8')).toBeVisible();
  });
});

test.describe('export', () => {
  test('shares a payload byte for byte', async ({ page, openHistory }) => {
    await openHistory('camera/front', [EXAMPLE_IMAGES.png]);
    await expect(page.getByText('PNG · 3 × 2')).toBeVisible();

    const file = await receiveSharedFile(page, () => chooseMessageAction(page, 'Export payload'));

    expect(file).toEqual({
      name: expect.stringMatching(/^camera-front-.*\.png$/),
      bytes: Buffer.from(EXAMPLE_IMAGES.png),
    });
  });

  test("shares a topic's history as CSV without formulas", async ({ page, openHistory }) => {
    await openHistory('sensor', ['-5', '=1+1']);
    await expect(getPayloadContent(page)).toContainText('=1+1');
    await chooseMessageAction(page, 'Export history');

    const { bytes } = await receiveSharedFile(page, () => page.getByRole('button', { name: /^CSV/ }).click());

    expect(bytes.toString()).toMatch(/,utf8,-5\r\n.*,utf8,"'=1\+1"\r\n$/);
  });

  test("shares a branch's history as JSON Lines", async ({ page, broker, openBroker }) => {
    await openBroker();
    await broker.publish('home/a', 'ON');
    await broker.publish('other', 'x');
    await broker.publish('home/b', Uint8Array.of(0, 255));
    await getTopicRow(page, 'home').click();
    await expect(getTopicRow(page, 'b')).toBeVisible();
    await chooseBrokerAction(page, 'Export history');

    const { bytes } = await receiveSharedFile(page, () =>
      page.getByRole('button', { name: /^JSON Lines/ }).click(),
    );

    expect(
      bytes
        .toString()
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { topic: 'home/a', encoding: 'utf8', payload: 'ON' },
      { topic: 'home/b', encoding: 'base64', payload: 'AP8=' },
    ]);
  });
});
