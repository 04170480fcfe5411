import { getSampleControl } from '../../../dev/testing/zigbeeFixtures';
import { formatValue } from './formatValue';

test.each([
  ['Front door', 'contact', false, 'Open'],
  ['Front door', 'contact', undefined, 'Unknown'],
  ['Front door', 'contact', 0, '0'],
  ['Desk lamp', 'brightness', 184, '72%'],
  ['Desk lamp', 'brightness', 1, '1%'],
  ['Desk lamp', 'color_temp', 370, '2700 K'],
  ['Desk lamp', 'color_temp_startup', 65_535, 'Previous'],
  ['Washer plug', 'power', 0, '0 W'],
  ['Washer plug', 'current', 0.30000000000000004, '0.3 A'],
  ['Washer plug', 'power', null, 'Unknown'],
  ['Back door lock', 'lock_state', 'not_fully_locked', 'Not fully locked'],
])('formats the %s’s %s of %j as %s', (deviceName, property, value, expectedText) => {
  expect(formatValue(getSampleControl(deviceName, property), value)).toBe(expectedText);
});
