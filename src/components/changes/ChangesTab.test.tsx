import { screen } from 'expo-router/testing-library';

import { openMessageDetails } from '../../../dev/testing/openMessageDetails';
import { pressButton } from '../../../dev/testing/userActions';

const openChanges = (...contents) => openMessageDetails(contents, { tab: 'changes' });

test.each([
  ['a changed from 1 to 2', '{"a":1}', '{"a":2}'],
  ['b added true', '{}', '{"b":true}'],
  ['b removed true', '{"b":true}', '{}'],
])('describes the change "%s" to a screen reader', async (expectedLabel, previousText, text) => {
  await openChanges(previousText, text);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

test('shows how much a number changed', async () => {
  await openChanges('21.1', '21.4');

  expect(screen.getByText('+0.3')).toBeVisible();
});

test('follows the latest message', async () => {
  const { deliverMessage } = await openChanges('1', '2');

  await deliverMessage('3');

  expect(screen.getByLabelText('value changed from 2 to 3')).toBeVisible();
});

test.each([
  [/The payload is the same/, '{"a":1}'],
  [/Only their order or formatting differs/, '{ "a": 1 }'],
])('explains that nothing changed: %s', async (expectedText, text) => {
  await openChanges('{"a":1}', text);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('explains that the oldest message has nothing to compare with', async () => {
  await openChanges('1', '2');

  await pressButton('Older');

  expect(screen.getByText('Nothing to compare')).toBeVisible();
});

test('compares a large payload on request', async () => {
  await openChanges(`[1]${' '.repeat(100_000)}`, '[2]');

  await pressButton('Compare');

  expect(screen.getByLabelText('[0] changed from 1 to 2')).toBeVisible();
});

test('refuses a payload past the size limit', async () => {
  await openChanges(new Uint8Array(3_000_000), '1');

  expect(screen.getByText('Too large to compare')).toBeVisible();
});
