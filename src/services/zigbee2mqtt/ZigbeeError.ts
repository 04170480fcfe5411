export type ZigbeeErrorCode = 'deviceTimeout' | 'bridgeTimeout' | 'bridgeRefused';

export class ZigbeeError extends Error {
  override readonly name = 'ZigbeeError';

  constructor(
    readonly code: ZigbeeErrorCode,
    message: string,
    /** The `error` of the bridge's response. */
    readonly bridgeMessage?: string,
  ) {
    super(message);
  }
}
