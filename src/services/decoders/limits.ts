export const MAX_DECOMPRESSED_BYTE_COUNT = 16 * 1024 * 1024;

/** CBOR, MessagePack and Protobuf are decoded in one step on the JS thread. */
export const MAX_STRUCTURED_BYTE_COUNT = 1024 * 1024;

/** Trial decoding happens unasked whenever a binary payload is opened, so its limit is lower. */
export const MAX_TRIAL_BYTE_COUNT = 256 * 1024;

export const MAX_NESTING_DEPTH = 64;

/** Refuses a small file that declares a bitmap of gigabytes. */
export const MAX_PIXEL_COUNT = 64_000_000;
