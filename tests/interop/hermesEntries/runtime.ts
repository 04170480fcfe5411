import { waitForDelay } from '../../../src/services/waitForDelay';

const scenarios = {
  getEngine: () => HermesInternal.getRuntimeProperties()['OSS Release Version'],
  transcodeText: (text) => new TextDecoder().decode(new TextEncoder().encode(text)),
  async orderTimers() {
    const events = [];
    setTimeout(() => events.push('late'), 30);
    setTimeout(() => events.push('early'), 0);
    clearTimeout(setTimeout(() => events.push('cleared'), 0));
    queueMicrotask(() => events.push('microtask'));
    await waitForDelay(60);
    return events;
  },
  async iterateAsynchronously() {
    async function* generateNumbers() {
      yield 1;
      await waitForDelay(0);
      yield 2;
    }
    const numbers = [];
    for await (const number of generateNumbers()) {
      numbers.push(number);
    }
    return numbers;
  },
  leaveInterval() {
    setInterval(() => {}, 10);
    return 'finished';
  },
  throwError() {
    throw new RangeError('index 3 is out of range');
  },
  neverSettle: () => new Promise(() => {}),
};

export default ({ scenario, argument }) => scenarios[scenario](argument);
