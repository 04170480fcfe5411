import { createSlicedTask } from './slicedTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a task of `stepCount` steps that take 3 ms each. */
function startTask(stepCount) {
  const progress = { doneCount: 0, sliceEnds: [] };
  jest.spyOn(performance, 'now').mockImplementation(() => progress.doneCount * 3);
  const task = createSlicedTask(
    () => (progress.doneCount += 1) < stepCount,
    (isComplete) => progress.sliceEnds.push([progress.doneCount, isComplete]),
  );
  task.start();
  return { task, progress };
}

test('yields to the event loop after 8 ms of steps', () => {
  const { progress } = startTask(7);

  jest.runAllTimers();

  expect(progress.sliceEnds).toEqual([
    [3, false],
    [6, false],
    [7, true],
  ]);
});

test('runs no step after it is stopped', () => {
  const { task, progress } = startTask(100);
  jest.runOnlyPendingTimers();

  task.stop();
  jest.runAllTimers();

  expect(progress.doneCount).toBe(3);
});
