import { parseHex } from '../../../src/services/payloads/hex';
import { inspectPayload } from '../../../src/services/payloads/inspectPayload';
import { layOutJson } from '../../../src/services/payloads/layout/jsonLayout';
import { searchPayload } from '../../../src/services/payloads/searchPayload';

/** Returns how each payload opens, and where `queryText` matches in it. */
export default function inspectPayloads({
  hexPayloads,
  queryText,
}: {
  hexPayloads: string[];
  queryText: string;
}) {
  const query = { text: queryText, matchCase: false, bytes: undefined };
  return hexPayloads.map((hexPayload) => {
    const { bytes, format, text } = inspectPayload(parseHex(hexPayload).bytes);
    const layout = format === 'json' ? layOutJson(text, 40) : undefined;
    const matches = searchPayload(bytes, query, format, 'utf8');
    return { format, text, matches, rowCount: layout?.rowCount, isTooDeep: layout?.isTooDeep };
  });
}
