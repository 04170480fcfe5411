import { createMessage } from '../../dev/testing/createMessage';
import { setUpTestApp } from '../../dev/testing/setUpTestApp';
import { getCurrentRate, TRAFFIC_HISTORY_SEC } from '../services/statistics/trafficRates';

const context = setUpTestApp();
const getSamples = () => context.app.stores.trafficStore.getState().samples.broker;
const getRate = (metric) => getCurrentRate(getSamples(), metric, Math.floor(Date.now() / 1_000));

/** Delivers ten messages of 4 bytes each second. */
async function deliverTraffic(durationSec) {
  const addMessage = context.app.stores.topicStore.getState().openMessageSink('broker');
  for (let index = 0; index < durationSec * 10; index += 1) {
    addMessage(createMessage({ text: '21.5' }));
    await jest.advanceTimersByTimeAsync(100);
  }
}

test.each([
  ['messageCount', 10],
  ['byteCount', 40],
])('measures a %s of %i a second', async (metric, expectedRate) => {
  await deliverTraffic(8);

  expect(getRate(metric)).toBe(expectedRate);
});

test('keeps measuring while the broker is paused', async () => {
  context.app.stores.topicStore.getState().pause('broker');

  await deliverTraffic(8);

  expect(getRate('messageCount')).toBe(10);
});

test('falls to zero when the traffic stops', async () => {
  await deliverTraffic(2);

  await jest.advanceTimersByTimeAsync(7_000);

  expect(getRate('messageCount')).toBe(0);
});

test('keeps five minutes of samples', async () => {
  await deliverTraffic(TRAFFIC_HISTORY_SEC + 20);

  expect(getSamples()).toHaveLength(TRAFFIC_HISTORY_SEC + 1);
});
