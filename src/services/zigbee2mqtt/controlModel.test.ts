import fc from 'fast-check';

import { getSampleControl, getSampleDevice } from '../../../dev/testing/zigbeeFixtures';
import { getControlModel } from './controlModel';

const getSampleModel = (name) => getControlModel(getSampleDevice(name).definition);
const listProperties = (controls) => controls.map(({ property }) => property);
const parseSingleExpose = (expose) => getControlModel({ exposes: [expose] }).sections[0].controls[0];

function describeSections({ sections }) {
  return sections.map(({ kind, endpoint, controls }) => [endpoint ?? kind, listProperties(controls)]);
}

test('puts configuration and diagnostics apart from the controls of daily use', () => {
  expect(describeSections(getSampleModel('Desk lamp'))).toEqual([
    ['light', ['state', 'brightness', 'color_temp']],
    ['controls', ['effect']],
    ['config', ['color_temp_startup', 'level_config', 'power_on_behavior', 'color_options', 'identify']],
    ['diagnostic', ['linkquality']],
  ]);
});

test('gives each endpoint its own section', () => {
  expect(describeSections(getSampleModel('Kitchen switch')).slice(0, 2)).toEqual([
    ['left', ['state_left']],
    ['right', ['state_right']],
  ]);
});

test.each([
  ['Desk lamp', 'light', ['state', 'brightness']],
  ['Kitchen switch', 'switch', ['state_left', 'state_right']],
  ['Washer plug', 'plug', ['state']],
  ['Radiator', 'climate', ['occupied_heating_setpoint']],
  ['Back door lock', 'lock', ['state']],
  ['Bedroom/Blind', 'cover', ['state']],
  ['Porch fan', 'fan', ['fan_state']],
  ['Kitchen climate', 'thermometer', []],
  ['Front door', 'contact', []],
])('treats %s as a %s with the main controls %j', (name, expectedKind, expectedProperties) => {
  const { deviceKind, mainControls } = getSampleModel(name);

  expect([deviceKind, listProperties(mainControls)]).toEqual([expectedKind, expectedProperties]);
});

test('orders the main readings by how much they tell', () => {
  const { mainReadings } = getSampleModel('Kitchen climate');

  expect(listProperties(mainReadings)).toEqual(['temperature', 'humidity', 'battery', 'linkquality']);
});

test.each([
  [1, { isReported: true, isSettable: false, isGettable: false }],
  [2, { isReported: false, isSettable: true, isGettable: false }],
  [5, { isReported: true, isSettable: false, isGettable: true }],
])('reads the access bits %i', (access, expectedAccess) => {
  expect(parseSingleExpose({ type: 'text', property: 'a', access })).toMatchObject(expectedAccess);
});

test('gives a composite without access bits those of its fields', () => {
  const features = [{ type: 'numeric', property: 'x', access: 7 }];

  expect(parseSingleExpose({ type: 'composite', property: 'a', features }).isSettable).toBe(true);
});

test('keeps the inverted values of a contact sensor', () => {
  expect(getSampleControl('Front door', 'contact')).toMatchObject({ onValue: false, offValue: true });
});

test('prefers hue and saturation when a light offers two color spaces', () => {
  expect(getSampleControl('Living room/Floor lamp', 'color')).toMatchObject({
    kind: 'color',
    colorSpace: 'hs',
  });
});

test('does not treat a child lock as a door lock', () => {
  const state = {
    type: 'binary',
    name: 'state',
    property: 'child_lock',
    access: 3,
    value_on: 1,
    value_off: 0,
  };

  expect(getControlModel({ exposes: [{ type: 'lock', features: [state] }] })).toMatchObject({
    deviceKind: 'other',
    sections: [{ kind: 'controls', controls: [{ label: 'Child lock' }] }],
  });
});

test('keeps an unknown type as a raw control', () => {
  expect(parseSingleExpose({ type: 'hologram', property: 'a', access: 1 }).kind).toBe('raw');
});

test('keeps the features of an unknown group', () => {
  const features = [{ type: 'numeric', property: 'volume', access: 3 }];

  expect(parseSingleExpose({ type: 'speaker', features }).property).toBe('volume');
});

test('has no sections without a definition', () => {
  expect(getControlModel(undefined).sections).toEqual([]);
});

test('builds a model from arbitrary JSON without throwing', () => {
  const type = fc.constantFrom('binary', 'numeric', 'enum', 'composite', 'light', 'lock', 'list');
  const keys = ['name', 'access', 'values', 'presets', 'value_min', 'value_max', 'value_on', 'endpoint'];
  const { expose } = fc.letrec((tie) => ({
    expose: fc.record(
      {
        type,
        property: fc.constantFrom('state', '__proto__', 'a', 5),
        features: fc.oneof({ maxDepth: 3 }, fc.jsonValue(), fc.array(tie('expose'), { maxLength: 2 })),
        ...Object.fromEntries(keys.map((key) => [key, fc.jsonValue({ maxDepth: 2 })])),
      },
      { requiredKeys: [] },
    ),
  }));

  fc.assert(
    fc.property(fc.array(expose, { maxLength: 4 }), (exposes) => {
      expect(() => getControlModel({ exposes })).not.toThrow();
    }),
    { seed: 1 },
  );
});
