import { ENCODED_TOPICS } from '../../dev/sampleBroker/encodedTraffic';
import { createReading } from '../../dev/sampleBroker/periodicTasks';
import { EXAMPLE_IMAGES } from '../../dev/testing/decoders/imageExamples';
import { expect } from '../e2e/support/fixtures';
import { chooseMessageAction, selectTab, test as historyTest, touchChart } from '../e2e/support/topicHistory';
import { captureScreen } from './captureScreen';

const CLIMATE_TOPIC = 'zigbee2mqtt/Kitchen climate';
const SPARKPLUG_TOPIC = 'spBv1.0/plant/DDATA/line-1/pump';
const MINUTE_MS = 60_000;

/** Adds `openTimedHistory`, whose messages arrive a minute apart on the page's clock. */
const test = historyTest.extend({
  openTimedHistory: ({ page, broker, openHistory }, provideFixture) =>
    provideFixture(async (topic, count, createPayload) => {
      await page.clock.setFixedTime(Date.now());
      await openHistory(topic, []);
      for (let index = 0; index < count; index += 1) {
        await page.clock.setFixedTime(Date.now() + index * MINUTE_MS);
        await broker.publish(topic, createPayload(index));
        await expect(page.getByText(index === 0 ? 'QoS 0' : `Latest of ${index + 1}`).first()).toBeVisible();
      }
    }),
});

function createClimateReport(index) {
  return JSON.stringify({
    temperature: createReading(index, 21.2, 1.1),
    humidity: createReading(index + 25, 48, 5),
    pressure: createReading(index + 40, 1_013, 3),
    linkquality: createReading(3 * index, 150, 20, 0),
    window_open: index % 14 > 9,
    battery: 87,
  });
}

test('charts', async ({ page, openTimedHistory }) => {
  await openTimedHistory(CLIMATE_TOPIC, 40, createClimateReport);
  await selectTab(page, 'Chart');
  await captureScreen(page, 'chart');

  await touchChart(page, 'Chart of temperature', 0.3);
  await captureScreen(page, 'chart-touched');
  await page.mouse.up();

  for (const name of [/^temperature/, /^humidity/, /^window_open/]) {
    await page.getByRole('button', { name }).click();
  }
  await captureScreen(page, 'chart-switch');
});

test('chart of one long value', async ({ page, openHistory }) => {
  const key = 'accumulated_active_energy_import_since_commissioning';
  await openHistory('meter', [
    `{"${key}":{"phase.1":18446744073709551615,"dust":"12 µg/m³","${key}":9007199254740993}}`,
  ]);
  await selectTab(page, 'Chart');
  await captureScreen(page, 'chart-long');
});

test('Sparkplug B', async ({ page, openTimedHistory }) => {
  await openTimedHistory(SPARKPLUG_TOPIC, 20, ENCODED_TOPICS[SPARKPLUG_TOPIC].createPayload);
  await captureScreen(page, 'decoder-sparkplug');

  await selectTab(page, 'Chart');
  await captureScreen(page, 'chart-sparkplug');
});

test('changes', async ({ page, broker, openTimedHistory }) => {
  const reports = [
    '{"state":"OFF","brightness":120,"color":{"x":0.4573,"y":0.41},"effect":"candle"}',
    '{"state":"ON","brightness":184,"color":{"x":0.3131,"y":0.41},"update":{"state":"available","installed_version":16909577}}',
  ];
  await openTimedHistory('zigbee2mqtt/Desk lamp', 2, (index) => reports[index]);
  await selectTab(page, 'Changes');
  await captureScreen(page, 'changes-json');

  for (const [name, contents] of Object.entries({
    text: [
      'INFO  Backup started at 03:00 for 14 volumes\nINFO  Zone 2 opened',
      'INFO  Backup finished at 03:42 for 14 volumes\nINFO  Zone 2 opened\n\nERROR No answer',
    ],
    binary: [Uint8Array.of(0, 1, 2, 3, 4, 5), Uint8Array.of(0, 255, 16, 3, 4, 6, ...Array(40).fill(171))],
    none: ['ON', 'ON'],
    large: ['a', 'b'.repeat(100_000)],
    'too-large': ['a', 'b'.repeat(3_000_000)],
  })) {
    for (const content of contents) {
      await broker.publish('zigbee2mqtt/Desk lamp', content);
    }
    await captureScreen(page, `changes-${name}`);
  }
});

test('images and failures', async ({ page, broker, openHistory }) => {
  const topic = 'cameras/boiler/thermal';
  const image = ENCODED_TOPICS[topic].createPayload(0) as Uint8Array;
  await openHistory(topic, [image]);
  await expect(page.getByText('PNG · 160 × 120')).toBeVisible();
  await captureScreen(page, 'decoder-image');

  await broker.publish(topic, image.subarray(0, 900));
  await expect(page.getByText('the data ends too early')).toBeVisible();
  await captureScreen(page, 'decoder-failure');

  await broker.publish(topic, EXAMPLE_IMAGES.png.slice().fill(1, 24, 60));
  await expect(page.getByText('This image is damaged')).toBeVisible();
  await captureScreen(page, 'decoder-damaged-image');

  await chooseMessageAction(page, 'Export history');
  await captureScreen(page, 'export-formats');
});
