import type { JsonPath } from '../payloads/jsonTree';

const ROOT_LABEL = 'value';
const AMBIGUOUS_KEY_PATTERN = /^$|^\s|\s$|[.[\]"\x00-\x1f]/;

/** Returns a label such as `color.x`, `cells[2]` or `["a.b"]`. */
export function formatJsonPath(path: JsonPath): string {
  const parts = path.map((step, index) => {
    if (typeof step === 'number' || AMBIGUOUS_KEY_PATTERN.test(step)) {
      return `[${JSON.stringify(step)}]`;
    }
    return index === 0 ? step : `.${step}`;
  });
  return parts.join('') || ROOT_LABEL;
}
