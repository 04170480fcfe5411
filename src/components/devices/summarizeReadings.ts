import { getControlModel } from '../../services/zigbee2mqtt/controlModel';
import { getMember } from '../../services/zigbee2mqtt/jsonPayload';
import type { Control, DeviceSnapshot, JsonObject, JsonValue } from '../../types/zigbee2mqtt';
import { getControlLabel } from './deviceText';
import { formatValue } from './formatValue';

const NEUTRAL_WHITE_MIRED = 300;
const COOL_WHITE_MIRED = 200;
const MAX_DETAIL_READING_COUNT = 2;

/** These make sense only beside their name. */
const DETAIL_ONLY_NAMES: readonly string[] = ['battery', 'linkquality', 'color_temp'];

export interface ReadingSummary {
  /** The reading that is shown apart, in large type. */
  leadReading?: Control;
  /** A line such as "48% humidity · battery 87%", or the reason why there are no readings. */
  detail: string;
}

function describeWhite(mired: number, colorMode: JsonValue | undefined): string {
  if (colorMode === 'hs' || colorMode === 'xy') return 'Color';
  if (mired >= NEUTRAL_WHITE_MIRED) return 'Warm white';
  return mired > COOL_WHITE_MIRED ? 'Neutral white' : 'Cool white';
}

function describeReading(control: Control, value: JsonValue, values: JsonObject): string {
  const text = formatValue(control, value);
  switch (control.name) {
    case 'color_temp':
      return typeof value === 'number' ? describeWhite(value, values.color_mode) : text;
    case 'humidity':
      return `${text} humidity`;
    case 'battery':
    case 'linkquality':
    case 'position':
      return `${getControlLabel(control).toLowerCase()} ${text}`;
    default: {
      const isSelfExplanatory =
        control.kind === 'numeric' ? (control.unit ?? '%') !== '%' : !/^(Yes|No)$/.test(text);
      return isSelfExplanatory ? text : `${control.label} ${text}`;
    }
  }
}

function describeMissingReport({ device }: DeviceSnapshot): string {
  if (device.interviewState === 'inProgress') return 'Being set up…';
  return device.definition ? 'State unknown' : 'Not identified';
}

export function summarizeReadings(
  snapshot: DeviceSnapshot,
  { hasLead = false, maxDetailCount = MAX_DETAIL_READING_COUNT } = {},
): ReadingSummary {
  const { device, report } = snapshot;
  if (device.isDisabled) return { detail: 'Disabled in Zigbee2MQTT' };
  if (!report) return { detail: describeMissingReport(snapshot) };

  const { values } = report;
  const readings = getControlModel(device.definition).mainReadings.filter(
    ({ property }) => (getMember(values, property) ?? '') !== '',
  );
  const leadReading = hasLead ? readings.find(({ name }) => !DETAIL_ONLY_NAMES.includes(name)) : undefined;
  const line = readings
    .filter((reading) => reading !== leadReading)
    .slice(0, maxDetailCount)
    .map((reading) => describeReading(reading, values[reading.property]!, values))
    .join(' · ');
  return { leadReading, detail: line.charAt(0).toUpperCase() + line.slice(1) };
}
