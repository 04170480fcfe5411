import { parseBrokerFile } from '../../../src/services/transfer/brokerFile';

export default function parseBrokerFileText(text: string) {
  return parseBrokerFile(new TextEncoder().encode(text));
}
