import type {
  Control,
  ControlGroupKind,
  ControlModel,
  ControlRole,
  ControlSection,
  DeviceDefinition,
  JsonObject,
} from '../../types/zigbee2mqtt';
import { getDeviceKind, listMainControls, listMainReadings } from './deviceOverview';
import { getString } from './jsonPayload';
import { formatIdentifier, listObjects, parseExpose } from './parseExpose';

type SectionKind = ControlSection['kind'];

const GROUP_KINDS: readonly ControlGroupKind[] = ['lock', 'climate', 'cover', 'fan', 'light', 'switch'];
const SECTION_ORDER: readonly SectionKind[] = [
  ...GROUP_KINDS,
  'readings',
  'controls',
  'config',
  'diagnostic',
];

/** Keyed by the group's type, the feature's name and the control's kind. */
const ROLES = new Map<string, ControlRole>([
  ['light/state/binary', 'power'],
  ['switch/state/binary', 'power'],
  ['fan/state/binary', 'power'],
  ['lock/state/binary', 'lock'],
  ['cover/state/enum', 'coverMotion'],
  ['light/brightness/numeric', 'brightness'],
  ['light/color_temp/numeric', 'colorTemperature'],
  ['climate/occupied_heating_setpoint/numeric', 'setpoint'],
  ['climate/occupied_cooling_setpoint/numeric', 'setpoint'],
  ['climate/current_heating_setpoint/numeric', 'setpoint'],
]);

/** Exposes that carry no category, in groups and in older releases, though they are not for daily use. */
const CONFIG_NAME_PATTERN = /_startup$|_calibration$|^(level_config|power_on_behavior)$/;
const DIAGNOSTIC_NAME_PATTERN = /^(battery|battery_low|linkquality|device_temperature)$/;
const STATE_PROPERTY_PATTERN = /^(fan_)?state(_|$)/;

interface ClassifiedControl {
  sectionKind: SectionKind;
  control: Control;
}

function getSectionKind(control: Control, groupKind: ControlGroupKind | undefined): SectionKind {
  // A remote's action is filed under diagnostics, but it is all that a remote reports.
  if (control.name === 'action') return 'readings';
  if (control.category) return control.category;
  if (CONFIG_NAME_PATTERN.test(control.name)) return 'config';
  if (DIAGNOSTIC_NAME_PATTERN.test(control.name)) return 'diagnostic';
  return groupKind ?? (control.isSettable ? 'controls' : 'readings');
}

function classifyControl(control: Control, group?: JsonObject): ClassifiedControl {
  if (!group) return { sectionKind: getSectionKind(control, undefined), control };
  // Options such as a child lock are also modelled as a switch or a lock. They are not the device's state.
  if (control.name === 'state' && !STATE_PROPERTY_PATTERN.test(control.property)) {
    return classifyControl({ ...control, label: formatIdentifier(control.property) });
  }
  const groupKind = GROUP_KINDS.find((kind) => kind === group.type);
  const role = ROLES.get(`${groupKind}/${control.name}/${control.kind}`);
  return {
    sectionKind: getSectionKind(control, groupKind),
    control: { ...control, role, endpoint: control.endpoint ?? getString(group.endpoint) },
  };
}

/** An expose without a property is a group, whose features are not nested in the state. */
function listControls(expose: JsonObject): ClassifiedControl[] {
  const control = parseExpose(expose);
  if (control) return [classifyControl(control)];
  return listObjects(expose.features).flatMap((feature) => {
    const featureControl = parseExpose(feature);
    return featureControl ? classifyControl(featureControl, expose) : [];
  });
}

/** A light may list `color` twice. Hue and saturation are kept, since they need no conversion. */
function removeRepeatedProperties(entries: ClassifiedControl[]): ClassifiedControl[] {
  const entriesByProperty = new Map<string, ClassifiedControl>();
  for (const entry of entries) {
    const { control } = entry;
    const isPreferred = control.kind === 'color' && control.colorSpace === 'hs';
    if (isPreferred || !entriesByProperty.has(control.property))
      entriesByProperty.set(control.property, entry);
  }
  return [...entriesByProperty.values()];
}

function buildSections(exposes: readonly unknown[]): ControlSection[] {
  const entries = removeRepeatedProperties(listObjects(exposes).flatMap(listControls));
  return SECTION_ORDER.flatMap((kind): ControlSection[] => {
    const controls = entries.filter(({ sectionKind }) => sectionKind === kind).map(({ control }) => control);
    if (kind === 'config' || kind === 'diagnostic') return controls.length > 0 ? [{ kind, controls }] : [];
    return [...new Set(controls.map(({ endpoint }) => endpoint))].map((endpoint) => ({
      kind,
      endpoint,
      controls: controls.filter((control) => control.endpoint === endpoint),
    }));
  });
}

const EMPTY_MODEL: ControlModel = { deviceKind: 'other', sections: [], mainControls: [], mainReadings: [] };
const modelsByDefinition = new WeakMap<DeviceDefinition, ControlModel>();

/** Builds the model on first use, so that a long device list pays only for its visible rows. */
export function getControlModel(definition: DeviceDefinition | undefined): ControlModel {
  if (!definition) return EMPTY_MODEL;
  let model = modelsByDefinition.get(definition);
  if (!model) {
    const sections = buildSections(definition.exposes);
    model = {
      deviceKind: getDeviceKind(sections, definition.description ?? ''),
      sections,
      mainControls: listMainControls(sections),
      mainReadings: listMainReadings(sections),
    };
    modelsByDefinition.set(definition, model);
  }
  return model;
}

/** Returns the controls of daily use: all but configuration and diagnostics. */
export function listPrimaryControls({ sections }: ControlModel): Control[] {
  return sections.flatMap(({ kind, controls }) =>
    kind === 'config' || kind === 'diagnostic' ? [] : controls,
  );
}

/** Returns the controls and readings that the device list shows. */
export function listMainValues({ mainControls, mainReadings }: ControlModel): Control[] {
  return [...mainControls, ...mainReadings];
}
