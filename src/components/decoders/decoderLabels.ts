import type { DecoderId } from '../../services/decoders/decoderTypes';

export const DECODER_LABELS: Record<DecoderId, string> = {
  image: 'Image',
  gzip: 'gzip',
  cbor: 'CBOR',
  messagePack: 'MessagePack',
  sparkplug: 'Sparkplug B',
  protobuf: 'Protobuf',
};
