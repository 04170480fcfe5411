import { createMessage } from '../../../dev/testing/createMessage';
import { isCommandTopic, verifyCleared } from './retainedRules';

test.each([
  ['zigbee2mqtt/lamp/set', true],
  ['zigbee2mqtt/lamp/set/brightness', true],
  ['cmnd/plug/POWER', true],
  ['zigbee2mqtt/bridge/request/restart', true],
  ['home/sunset', false],
  ['home/settings', false],
])('isCommandTopic(%s) is %s', (topic, expected) => {
  expect(isCommandTopic(topic)).toBe(expected);
});

test('counts a message that the broker silently kept as refused', () => {
  const message = createMessage({ text: 'old' });

  expect(verifyCleared({ sentMessages: [message], refusals: [] }, [message])).toEqual({
    sentMessages: [],
    refusals: [{ message }],
  });
});

test('counts a topic that has a new retained value as cleared', () => {
  const message = createMessage({ text: 'old' });

  expect(
    verifyCleared({ sentMessages: [message], refusals: [] }, [createMessage({ text: 'new' })]).sentMessages,
  ).toEqual([message]);
});
