import { Buffer } from 'buffer';

import type { MqttMessage } from '../../types/mqtt';
import type { BranchPath } from '../../types/topics';
import { isPayloadSkipped } from '../payloads/isPayloadSkipped';
import type { PublishReport } from './publishRetained';

/** The levels that Zigbee2MQTT, Homie, Tasmota, ESPHome and Shelly use for commands. */
const COMMAND_LEVEL_PATTERN = /(^|\/)(set|get|cmd|cmnd|command|request|rpc)(\/|$)/i;

export interface RetainedScope {
  path: BranchPath;
  isTopicOnly: boolean;
}

export function getScopeFilter({ path, isTopicOnly }: RetainedScope): string {
  if (path === null) return '#';
  return isTopicOnly ? path : `${path}/#`;
}

/** Republishing to such a topic operates a device. */
export function isCommandTopic(topic: string): boolean {
  return COMMAND_LEVEL_PATTERN.test(topic);
}

export function isRestorable(message: MqttMessage): boolean {
  return !isPayloadSkipped(message);
}

/** Turns each sent message that the broker still retains unchanged into a refusal. */
export function verifyCleared(report: PublishReport, retainedMessages: MqttMessage[]): PublishReport {
  const payloadsByTopic = new Map(retainedMessages.map(({ topic, payload }) => [topic, payload]));

  function isKept({ topic, payload }: MqttMessage): boolean {
    const retainedPayload = payloadsByTopic.get(topic);
    return retainedPayload !== undefined && Buffer.compare(retainedPayload, payload) === 0;
  }

  return {
    ...report,
    sentMessages: report.sentMessages.filter((message) => !isKept(message)),
    refusals: [...report.refusals, ...report.sentMessages.filter(isKept).map((message) => ({ message }))],
  };
}
