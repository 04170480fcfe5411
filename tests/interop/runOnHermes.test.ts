import { runOnHermes } from '../../bench/hermes/runOnHermes';

const runScenario = (scenario, argument?) =>
  runOnHermes(require.resolve('./hermesEntries/runtime'), { scenario, argument });

test('runs the entry on Hermes 0.12', async () => {
  expect(await runScenario('getEngine')).toBe('0.12.0');
});

test('passes non-ASCII text in both directions', async () => {
  expect(await runScenario('transcodeText', 'Grüße 🌡\n')).toBe('Grüße 🌡\n');
});

test('runs microtasks first, then timers by due time', async () => {
  expect(await runScenario('orderTimers')).toEqual(['microtask', 'early', 'late']);
});

test('supports asynchronous iteration', async () => {
  expect(await runScenario('iterateAsynchronously')).toEqual([1, 2]);
});

test('exits although an interval is pending', async () => {
  expect(await runScenario('leaveInterval')).toBe('finished');
});

test('rejects with the error that the entry throws', async () => {
  await expect(runScenario('throwError')).rejects.toThrow('index 3 is out of range');
});

test('rejects when the promise of the entry never settles', async () => {
  await expect(runScenario('neverSettle')).rejects.toThrow('never settled');
});
