import { completeLayout } from './completeLayout';
import { layOutText } from './textLayout';

const LONG_TEXT = 'line\n'.repeat(5_000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports the complete layout', () => {
  const onProgress = jest.fn();

  completeLayout(layOutText(LONG_TEXT, 40), onProgress);
  jest.runAllTimers();

  expect(onProgress.mock.lastCall[0].getRow(4_999).lineNumber).toBe(5_000);
});

test('schedules nothing for a layout that is already complete', () => {
  completeLayout(layOutText('short', 40), jest.fn());

  expect(jest.getTimerCount()).toBe(0);
});

test('stops when it is canceled', () => {
  const cancel = completeLayout(layOutText(LONG_TEXT, 40), jest.fn());

  cancel();

  expect(jest.getTimerCount()).toBe(0);
});
