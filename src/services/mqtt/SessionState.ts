import { MqttError } from './MqttError';

const MAX_PACKET_ID = 0xffff;

/** The packet identifiers that outlive a connection when the broker resumes the session (MQTT 5, section 4.1). */
export class SessionState {
  /** Received QoS 2 messages that await PUBREL. A redelivery of one is not passed on. */
  readonly unreleasedPacketIds = new Set<number>();
  /** Sent QoS 2 messages that await PUBCOMP. */
  readonly uncompletedPacketIds = new Set<number>();
  /** Every sent packet that the broker has not finally acknowledged. */
  private readonly usedPacketIds = new Set<number>();
  /** Starts at random, since the broker may hold an unfinished identifier from before the app's launch. */
  private lastPacketId = Math.floor(Math.random() * MAX_PACKET_ID);

  allocatePacketId(): number {
    if (this.usedPacketIds.size === MAX_PACKET_ID) {
      throw new MqttError(
        'requestTimeout',
        `All ${MAX_PACKET_ID} packet identifiers await an acknowledgement`,
      );
    }
    do {
      this.lastPacketId = (this.lastPacketId % MAX_PACKET_ID) + 1;
    } while (this.usedPacketIds.has(this.lastPacketId));
    this.usedPacketIds.add(this.lastPacketId);
    return this.lastPacketId;
  }

  freePacketId(packetId: number): void {
    this.usedPacketIds.delete(packetId);
    this.uncompletedPacketIds.delete(packetId);
  }

  clear(): void {
    this.unreleasedPacketIds.clear();
    this.uncompletedPacketIds.clear();
    this.usedPacketIds.clear();
  }
}
