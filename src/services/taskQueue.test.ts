import { createTaskQueue } from './taskQueue';
import { waitForDelay } from './waitForDelay';

test('runs tasks in call order', async () => {
  const enqueueTask = createTaskQueue();
  const events = [];

  await Promise.all([
    enqueueTask(() => waitForDelay(0).then(() => events.push('first'))),
    enqueueTask(async () => events.push('second')),
  ]);

  expect(events).toEqual(['first', 'second']);
});

test('a rejection reaches only the caller of that task', async () => {
  const enqueueTask = createTaskQueue();

  const outcomes = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('disk full'))),
    enqueueTask(async () => 'saved'),
  ]);

  expect(outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled', value: 'saved' }]);
});
