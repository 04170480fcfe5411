import { getSampleControl } from '../../../dev/testing/zigbeeFixtures';
import { createGetPayload, findDeviceNameProblem, isCommandAnswered } from './commands';

test.each([
  ['the requested value', 'OFF', 'ON', 'ON', true],
  ['a repeat of the previous value', 'OFF', 'ON', 'OFF', false],
  ['a clamped value', 300, 500, 454, true],
  ['a report without the property', 'OFF', 'ON', undefined, false],
  ['an unchanged value that was requested again', 'ON', 'ON', 'ON', true],
  ['an unchanged object that holds the request', { hue: 5, x: 1 }, { hue: 5 }, { hue: 5, x: 1 }, true],
])(
  'decides whether %s answers a command',
  (_name, previousValue, requestedValue, reportedValue, isAnswered) => {
    expect(isCommandAnswered({ previousValue, requestedValue, reportedValue })).toBe(isAnswered);
  },
);

test('requests only gettable properties', () => {
  const controls = ['state', 'power'].map((property) => getSampleControl('Washer plug', property));

  expect(createGetPayload(controls)).toEqual({ state: '' });
});

test.each([
  ['Living room/Lamp 2', undefined],
  ['42', undefined],
  ['', 'empty'],
  ['/Lamp', 'outerSlash'],
  ['Lamp/', 'outerSlash'],
  ['Lamp/2', 'numericLastLevel'],
  ['Lamp #2', 'forbiddenCharacter'],
  ['A+B', 'forbiddenCharacter'],
  ['A\nB', 'forbiddenCharacter'],
])('finds in the name %j the problem %s', (name, expectedProblem) => {
  expect(findDeviceNameProblem(name)).toBe(expectedProblem);
});
