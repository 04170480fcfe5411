import { createBrokerSettings } from '../../../dev/testing/createBrokerSettings';
import { createNoNetworkError } from '../../services/mqtt/BrokerConnection';
import { createRefusalError } from '../../services/mqtt/connack';
import { MqttError, toConnectionFailure } from '../../services/mqtt/MqttError';
import { describeFailure } from './describeFailure';

const settings = createBrokerSettings();

test.each([
  ['Not authorized', createRefusalError(5)],
  ['Not authorized', createRefusalError(0x87)],
  ['Wrong username or password', createRefusalError(0x86)],
  ['MQTT 5 not supported', createRefusalError(1)],
  ['Broker busy', createRefusalError(0x89)],
  ['No network', createNoNetworkError()],
  ['Something went wrong', toConnectionFailure(new TypeError('a defect'))],
])('uses the title "%s"', (expectedTitle, failure) => {
  expect(describeFailure(failure, settings).title).toBe(expectedTitle);
});

test.each([
  ['This client is banned.', createRefusalError(0x8a)],
  ['The broker gave no reason.', createRefusalError(0x80)],
  ['The broker says: “Trial ended”', createRefusalError(0x97, 'Trial ended')],
  ['when asked for things/#.', new MqttError('closedAfterSubscribe', '', { filter: 'things/#' })],
  ['up to 1 KB.', new MqttError('packetTooLarge', '', { limit: 1_024 })],
  ['up to QoS 0.', new MqttError('qosNotSupported', '', { limit: 0 })],
  ['Not authorized.', new MqttError('publishRefused', '', { reasonCode: 0x87 })],
])('puts "%s" in the detail', (expectedText, failure) => {
  expect(describeFailure(failure, settings).detail).toContain(expectedText);
});
