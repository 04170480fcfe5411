import type { MqttVersion } from '../../types/mqtt';
import type { PacketChannel } from './PacketChannel';
import type { SessionState } from './SessionState';

/** What the request flows of one connection share. */
export interface FlowContext {
  readonly channel: PacketChannel;
  readonly session: SessionState;
  readonly mqttVersion: MqttVersion;
  /** How long a request waits for its acknowledgement. */
  readonly timeoutMs: number;
}
